export type { ColorName } from './colors';
export { durations } from './metrics';
export { type AppTheme, darkTheme, lightTheme } from './themes';
export { fontAssets, type TextVariant } from './typography';
export { createUseStyles, useAppTheme } from './useAppTheme';
