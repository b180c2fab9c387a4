import { StyleSheet } from 'react-native';

import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    content: { gap: theme.spacing.xl, paddingTop: theme.spacing.md },
    introduction: { gap: theme.spacing.sm },
    codeField: { gap: theme.spacing.lg },
    cells: { flexDirection: 'row', gap: theme.spacing.sm },
    cell: {
        flex: 1,
        minHeight: 64,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderRadius: theme.radii.md,
        borderColor: theme.colors.outline,
        backgroundColor: theme.colors.surface,
    },
    activeCell: { borderWidth: 2, borderColor: theme.colors.link },
    invalidCell: { borderWidth: 2, borderColor: theme.colors.error },
    caret: { width: 2, height: 26, backgroundColor: theme.colors.link },
    // iOS sends no touches to a view below an opacity of 0.01, which would prevent pasting.
    hiddenInput: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent' },
    codeFooter: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: theme.spacing.md,
    },
}));
