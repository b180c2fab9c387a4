import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    positionRow: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.md,
        paddingLeft: theme.spacing.md,
        paddingRight: theme.spacing.lg,
        paddingVertical: 10,
    },
    // On a narrow screen the link wraps below the input instead of clipping it.
    positionContent: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: theme.spacing.lg,
        rowGap: theme.spacing.sm,
    },
    positionTexts: { flexGrow: 1, flexShrink: 1, flexBasis: 190, gap: 2 },
    positionInput: {
        paddingHorizontal: 0,
        paddingTop: 0,
        paddingBottom: 3,
        borderBottomWidth: 1,
        borderBottomColor: theme.colors.outline,
        outlineStyle: 'solid',
        outlineWidth: 0,
        color: theme.colors.onSurface,
        fontFamily: theme.typography.subtitle.fontFamily,
        fontSize: theme.typography.subtitle.fontSize,
    },
    emptyInput: { fontFamily: theme.typography.body.fontFamily },
    emphasizedInput: {
        paddingBottom: 2,
        borderBottomWidth: 2,
        borderBottomColor: theme.colors.link,
    },
    invalidInput: { borderBottomColor: theme.colors.error },
    rowError: { paddingHorizontal: theme.spacing.md, paddingBottom: 10 },
    accuracyWarning: { gap: 21, paddingLeft: 21, borderRadius: 0 },
    ratingRow: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: theme.spacing.sm,
        minHeight: 52,
        paddingLeft: theme.spacing.lg,
        paddingRight: theme.spacing.xs,
    },
}));
