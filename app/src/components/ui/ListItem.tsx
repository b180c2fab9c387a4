import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useAppTheme } from '../../theme';
import { Icon } from './Icon';
import { useStyles } from './ListItem.styles';
import { ListRow, type ListRowContent } from './ListRow';
import { RadioIndicator } from './RadioIndicator';
import { Text } from './Text';

interface ListItemProps extends ListRowContent {
    /** The current value of the setting that the row opens. */
    value?: string;
    /** Names the action of `onPress` and replaces the chevron. */
    actionLabel?: string;
    /** Replaces the chevron. */
    trailing?: ReactNode;
    /** Makes the row a radio button. */
    selected?: boolean;
    /** Shows a spinner and ignores presses. */
    loading?: boolean;
    onPress?: () => void;
}

export function ListItem({
    value,
    actionLabel,
    trailing,
    selected,
    loading = false,
    disabled = false,
    ...rowProps
}: ListItemProps): ReactElement {
    const styles = useStyles();
    const theme = useAppTheme();
    const isRadio = selected !== undefined;
    const hasAccessory = isRadio || loading || Boolean(actionLabel) || Boolean(trailing);
    const hasChevron = rowProps.onPress !== undefined && !rowProps.destructive && !hasAccessory;

    return (
        <ListRow
            role={isRadio ? 'radio' : 'button'}
            checked={selected}
            disabled={disabled || loading}
            {...rowProps}
        >
            {value ? (
                <Text color="textSecondary" style={styles.value}>
                    {value}
                </Text>
            ) : null}
            {actionLabel ? (
                <Text variant="label" color="link" style={styles.actionLabel}>
                    {actionLabel}
                </Text>
            ) : null}
            {trailing}
            {loading && <ActivityIndicator aria-hidden color={theme.colors.link} />}
            {isRadio && <RadioIndicator selected={selected} />}
            {hasChevron && <Icon name="chevron-right" size={22} color="textSecondary" />}
        </ListRow>
    );
}
