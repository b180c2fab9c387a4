import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    panel: { padding: theme.spacing.lg, gap: theme.spacing.lg },
    header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: theme.spacing.sm },
    // On a narrow screen the badge wraps below instead of narrowing the texts.
    heading: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.md,
        flexGrow: 1,
        flexBasis: 180,
    },
    headingTexts: { flex: 1 },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
    action: { flexGrow: 1, minWidth: '47%' },
    progress: { gap: theme.spacing.sm },
    sheetSection: { gap: theme.spacing.sm },
}));
