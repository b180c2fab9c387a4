import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../locales/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings.slice';
import { Card, IconTile, ListItem } from '../ui';

export function ActivePremiumCard(): ReactElement {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const { premiumExpiresAt } = useAppSelector(selectSettings);
    return (
        <Card padded={false} role="status">
            <ListItem
                leading={<IconTile icon="crown" variant="highlight" />}
                title={t('premium.active.title')}
                subtitle={
                    premiumExpiresAt === null
                        ? t('premium.active.noExpiry')
                        : t('premium.active.until', { date: formatDate(premiumExpiresAt) })
                }
            />
        </Card>
    );
}
