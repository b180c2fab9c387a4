import { removePngMetadata } from './pngMetadata';

function buildPng(...chunkTypes: string[]) {
    const chunks = chunkTypes.map((type) => `\0\0\0\x04${type}dataCRC!`);
    return new Uint8Array(Buffer.from(`\x89PNG\r\n\x1a\n${chunks.join('')}`, 'latin1'));
}

test('keeps only the chunks for pixels and colour', () => {
    const png = buildPng(
        'IHDR',
        'sRGB',
        'eXIf',
        'iTXt',
        'iDOT',
        'IDAT',
        'IDAT',
        'tEXt',
        'zTXt',
        'tIME',
        'IEND',
    );
    expect(removePngMetadata(png)).toEqual(buildPng('IHDR', 'sRGB', 'IDAT', 'IDAT', 'IEND'));
});

test('drops data after the end of the image', () => {
    expect(removePngMetadata(buildPng('IHDR', 'IDAT', 'IEND', 'IDAT'))).toEqual(
        buildPng('IHDR', 'IDAT', 'IEND'),
    );
});

test('refuses a truncated image', () => {
    expect(() => removePngMetadata(buildPng('IHDR', 'IDAT'))).toThrow('no IEND chunk');
});

test('refuses another format, whose metadata it cannot remove', () => {
    expect(() => removePngMetadata(Uint8Array.of(0xff, 0xd8, 0xff))).toThrow('PNG signature');
});
