import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStyles } from './Divider.styles';
import type { StyleProps } from './types';

interface DividerProps extends StyleProps {
    /** Starts the line at the title of a `ListItem` that has an icon. */
    inset?: boolean;
}

export function Divider({ inset = false, style }: DividerProps): ReactElement {
    const styles = useStyles();
    return <View style={[styles.divider, inset && styles.inset, style]} />;
}
