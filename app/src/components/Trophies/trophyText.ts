import type { TFunction } from 'i18next';

import type { Trophy } from '../../domain/progress/trophies';

export function getTrophyName(t: TFunction, { id }: Trophy): string {
    return t(`trophies.names.${id}`);
}

export function getTrophyDescription(t: TFunction, { ruleKey, threshold }: Trophy): string {
    return t(`trophies.descriptions.${ruleKey}`, { count: threshold });
}
