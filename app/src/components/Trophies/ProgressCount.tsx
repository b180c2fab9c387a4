import type { ReactElement } from 'react';

import { useFormatters } from '../../locales/useFormatters';
import { Text } from '../ui';

interface ProgressCountProps {
    progress: number;
    target: number;
}

export function ProgressCount({ progress, target }: ProgressCountProps): ReactElement {
    const { formatNumber } = useFormatters();
    return (
        <Text variant="caption" color="textSecondary">
            {`${formatNumber(progress)} / ${formatNumber(target)}`}
        </Text>
    );
}
