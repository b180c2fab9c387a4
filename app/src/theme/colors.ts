import type { FamilyId } from '../domain/catalog';
import type { TrophyTier } from '../domain/progress/trophies';

/** `secondary` and `accent` have a contrast below 4.5 on light surfaces: never use them for text. */
export const lightColors = {
    background: '#E4ECEA',
    surface: '#FFFFFF',
    surfaceVariant: '#EFF4F3',
    onSurface: '#0F1F24',
    textSecondary: '#51656A',
    outline: '#74898C',
    divider: '#D5E0DE',
    primary: '#264653',
    onPrimary: '#FFFFFF',
    secondary: '#2A9D87',
    link: '#196D5E',
    secondaryContainer: '#D3F0E8',
    onSecondaryContainer: '#12554A',
    accent: '#D1406C',
    onAccent: '#FFFFFF',
    highlight: '#DFE17B',
    onHighlight: '#1B333C',
    error: '#B3263A',
    onError: '#FFFFFF',
    errorContainer: '#FBE3E5',
    onErrorContainer: '#8A1627',
    warningContainer: '#FCEFCB',
    onWarningContainer: '#664200',
    inverseSurface: '#264653',
    inverseSurfaceVariant: '#1B333C',
    onInverseSurface: '#FFFFFF',
    inversePrimary: '#78DBC8',
    inverseAccent: '#FF8AAC',
    inverseTrack: 'rgba(255, 255, 255, 0.18)',
    scrim: 'rgba(12, 23, 27, 0.58)',
    imageOverlay: 'rgba(12, 23, 27, 0.78)',
    onImage: '#FFFFFF',
};

export type ColorName = keyof typeof lightColors;

export const darkColors: Record<ColorName, string> = {
    ...lightColors,
    background: '#0C171B',
    surface: '#17282E',
    surfaceVariant: '#22373E',
    onSurface: '#EDF4F2',
    textSecondary: '#A5B9BA',
    outline: '#6F878B',
    divider: '#2C434A',
    primary: '#78DBC8',
    onPrimary: '#0A2127',
    secondary: '#4CC7B0',
    link: '#78DBC8',
    secondaryContainer: '#17433E',
    onSecondaryContainer: '#A9EEDF',
    accent: '#FF8AAC',
    onAccent: '#3A0A1B',
    error: '#FF9C9C',
    onError: '#0C171B',
    errorContainer: '#4A1D24',
    onErrorContainer: '#FFC9C9',
    warningContainer: '#3F3212',
    onWarningContainer: '#F8DC96',
    inverseSurface: '#213E49',
};

export const lightFamilyColors: Record<FamilyId, string> = {
    forest: '#2C7A4B',
    lake: '#1B72B8',
    peaks: '#B84E2C',
    cave: '#86429A',
    sky: '#5055C8',
    snow: '#546F85',
    water: '#087C86',
    heritage: '#946212',
    meadow: '#66780F',
};

export const darkFamilyColors: Record<FamilyId, string> = {
    forest: '#7FD39C',
    lake: '#82C2F5',
    peaks: '#F7A283',
    cave: '#D9A3E8',
    sky: '#ADB1FA',
    snow: '#B5CCDE',
    water: '#66D4DC',
    heritage: '#E8BC6C',
    meadow: '#C5D968',
};

export const medalColors: Record<TrophyTier, { gradient: [string, string]; icon: string }> = {
    bronze: { gradient: ['#EBB78C', '#B06F3C'], icon: '#4A2610' },
    silver: { gradient: ['#EDF2F5', '#9AABB6'], icon: '#2F424D' },
    gold: { gradient: ['#FFE58F', '#DDA320'], icon: '#573A00' },
    legendary: { gradient: ['#9466E8', '#5134B0'], icon: '#FFFFFF' },
};
