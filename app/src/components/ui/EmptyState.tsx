import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { CoverStack, type CoverStackProps } from './CoverStack';
import { useStyles } from './EmptyState.styles';
import { Text } from './Text';
import type { LabeledAction, StyleProps } from './types';

interface EmptyStateProps extends CoverStackProps, StyleProps {
    title: string;
    message?: string;
    primaryAction?: LabeledAction;
    secondaryAction?: LabeledAction;
    /** Rendered below the actions. */
    children?: ReactNode;
}

/** Centers itself in the free space. Place it in a scrollable parent, since it can overflow. */
export function EmptyState({
    title,
    message,
    families,
    icon,
    primaryAction,
    secondaryAction,
    children,
    style,
}: EmptyStateProps): ReactElement {
    const styles = useStyles();
    return (
        <View style={[styles.container, style]}>
            <CoverStack families={families} icon={icon} />
            <View style={[styles.column, styles.texts]}>
                <Text role="heading" variant="headline" align="center">
                    {title}
                </Text>
                {message ? (
                    <Text color="textSecondary" align="center">
                        {message}
                    </Text>
                ) : null}
            </View>
            {(primaryAction ?? secondaryAction) && (
                <View style={[styles.column, styles.actions]}>
                    {primaryAction && <Button {...primaryAction} />}
                    {secondaryAction && <Button variant="outlined" {...secondaryAction} />}
                </View>
            )}
            {children}
        </View>
    );
}
