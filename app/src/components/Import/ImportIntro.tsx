import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Footnote, ListGroup, ListItem } from '../ui';

const SOURCES = [
    { key: 'outdoor', icon: 'compass-outline', formats: 'GPX, GeoJSON' },
    { key: 'google', icon: 'earth', formats: 'Takeout, KML, KMZ' },
    { key: 'spreadsheet', icon: 'table', formats: 'CSV' },
    { key: 'fernmark', icon: 'notebook-outline', formats: 'JSON' },
] as const;

export function ImportIntro(): ReactElement {
    const { t } = useTranslation();
    return (
        <>
            <EmptyState
                families={['heritage', 'peaks', 'forest']}
                title={t('transfer.import.introTitle')}
                message={t('transfer.import.introMessage')}
            />
            <ListGroup>
                {SOURCES.map(({ key, icon, formats }) => (
                    <ListItem
                        key={key}
                        icon={icon}
                        title={t(`transfer.import.sources.${key}`)}
                        value={formats}
                    />
                ))}
            </ListGroup>
            <Footnote icon="lock-outline" text={t('transfer.import.privacy')} />
        </>
    );
}
