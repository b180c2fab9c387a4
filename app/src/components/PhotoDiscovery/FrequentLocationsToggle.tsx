import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../locales/useFormatters';
import { Card, Icon, IconTile, ListItem } from '../ui';

interface FrequentLocationsToggleProps {
    count: number;
    isExpanded: boolean;
    onChange: (isExpanded: boolean) => void;
}

export function FrequentLocationsToggle({
    count,
    isExpanded,
    onChange,
}: FrequentLocationsToggleProps): ReactElement {
    const { t } = useTranslation();
    const { formatNumber } = useFormatters();
    return (
        <Card padded={false} aria-expanded={isExpanded} onPress={() => onChange(!isExpanded)}>
            <ListItem
                leading={<IconTile icon="home-outline" />}
                title={t('discovery.suggestions.frequentTitle')}
                subtitle={t('discovery.suggestions.frequentSubtitle')}
                value={formatNumber(count)}
                trailing={
                    <Icon
                        name={isExpanded ? 'chevron-up' : 'chevron-down'}
                        size={22}
                        color="textSecondary"
                    />
                }
            />
        </Card>
    );
}
