const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const FIELD_BYTE_COUNT = 4;
/** The length, type and CRC fields around a chunk's data. */
const CHUNK_FRAME_BYTE_COUNT = 3 * FIELD_BYTE_COUNT;

/** Pixels and their colour space. */
const KEPT_CHUNK_TYPES = new Set([
    'IHDR',
    'PLTE',
    'tRNS',
    'IDAT',
    'IEND',
    'sRGB',
    'gAMA',
    'cHRM',
    'iCCP',
    'cICP',
]);

/** Returns `png` without EXIF, text, time and unknown chunks, and without data after its end. */
export function removePngMetadata(png: Uint8Array): Uint8Array {
    if (!SIGNATURE.every((byte, index) => png[index] === byte)) {
        throw new Error('png does not start with the PNG signature');
    }
    const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
    const output = new Uint8Array(png.length);
    output.set(SIGNATURE);
    let outputLength = SIGNATURE.length;
    let offset = SIGNATURE.length;

    while (offset + CHUNK_FRAME_BYTE_COUNT <= png.length) {
        const chunk = png.subarray(
            offset,
            offset + view.getUint32(offset) + CHUNK_FRAME_BYTE_COUNT,
        );
        const type = String.fromCharCode(...chunk.subarray(FIELD_BYTE_COUNT, 2 * FIELD_BYTE_COUNT));
        if (KEPT_CHUNK_TYPES.has(type)) {
            output.set(chunk, outputLength);
            outputLength += chunk.length;
        }
        if (type === 'IEND') {
            return output.slice(0, outputLength);
        }
        offset += chunk.length;
    }
    throw new Error(`png has no IEND chunk in its ${png.length} bytes`);
}
