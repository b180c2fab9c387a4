import {
    type ColorName,
    darkColors,
    darkFamilyColors,
    lightColors,
    lightFamilyColors,
} from './colors';

function calculateLuminance(hexColor: string) {
    const [red, green, blue] = [1, 3, 5].map((offset) => {
        const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
        return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor: string, secondColor: string) {
    const luminances = [firstColor, secondColor].map(calculateLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES: ColorName[] = ['background', 'surface', 'surfaceVariant'];

const TEXT_BACKGROUNDS: [ColorName, ColorName[]][] = [
    ['onSurface', SURFACES],
    ['textSecondary', SURFACES],
    ['primary', SURFACES],
    ['link', SURFACES],
    ['error', SURFACES],
    ['onPrimary', ['primary']],
    ['onSecondaryContainer', ['secondaryContainer']],
    ['onAccent', ['accent']],
    ['onHighlight', ['highlight']],
    ['onError', ['error']],
    ['onErrorContainer', ['errorContainer']],
    ['onWarningContainer', ['warningContainer']],
    ['onInverseSurface', ['inverseSurface', 'inverseSurfaceVariant']],
    ['inversePrimary', ['inverseSurface', 'inverseSurfaceVariant']],
];

describe.each([
    ['light', lightColors, lightFamilyColors],
    ['dark', darkColors, darkFamilyColors],
])('%s theme', (_scheme, colors, familyColors) => {
    test.each(TEXT_BACKGROUNDS)('%s has a contrast of at least 4.5 on %j', (text, backgrounds) => {
        const ratios = backgrounds.map((background) =>
            calculateContrast(colors[text], colors[background]),
        );

        expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    });

    test('every family color has a contrast of at least 4.5 on surface', () => {
        const ratios = Object.values(familyColors).map((color) =>
            calculateContrast(color, colors.surface),
        );

        expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    });
});
