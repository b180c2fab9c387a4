import { DataTexture, LinearFilter, Vector3 } from 'three';

import type { Season } from '../../domain/season';
import { PAINTS, type ColorRamp, type Paint } from './paints';

/** Samples ramps of two to five colours exactly at each colour. */
export const RAMP_TEXEL_COUNT = 13;

/** A row holds one paint: its surface ramp (alpha is the unlit share), then its glow ramp. */
export const PALETTE_WIDTH = RAMP_TEXEL_COUNT * 2;
export const PALETTE_HEIGHT = Object.keys(PAINTS).length;

export const CHANNEL_COUNT = 4;
export const BYTE_MAX = 255;

/** Splits 0xRRGGBB into channels from 0 to 1, without a colour space conversion. */
export function parseColor(color: number): Vector3 {
    return new Vector3(color >> 16, (color >> 8) & 0xff, color & 0xff).divideScalar(BYTE_MAX);
}

function sampleRamp(ramp: ColorRamp, tone: number): Vector3 {
    const position = tone * (ramp.length - 1);
    const lower = parseColor(ramp[Math.floor(position)]);
    return lower.lerp(parseColor(ramp[Math.ceil(position)]), position % 1);
}

/** Creates a zeroed, linearly filtered RGBA texture with one byte per channel. */
export function createByteTexture(width: number, height: number): DataTexture {
    const texture = new DataTexture(new Uint8Array(width * height * CHANNEL_COUNT), width, height);
    texture.magFilter = LinearFilter;
    texture.minFilter = LinearFilter;
    return texture;
}

export function setTexels(texture: DataTexture, texels: Uint8Array): void {
    texture.image.data = texels;
    texture.needsUpdate = true;
}

/** Geometry refers to paints by row, so a change of season replaces these texels and no vertex. */
export function buildPaletteTexels(season: Season): Uint8Array {
    const texels = new Uint8Array(PALETTE_WIDTH * PALETTE_HEIGHT * CHANNEL_COUNT);
    Object.values<Paint>(PAINTS).forEach((paint, row) => {
        const ramp = paint[season] ?? paint.ramp;
        for (let column = 0; column < RAMP_TEXEL_COUNT; column += 1) {
            const tone = column / (RAMP_TEXEL_COUNT - 1);
            const offset = (row * PALETTE_WIDTH + column) * CHANNEL_COUNT;
            sampleRamp(ramp, tone).multiplyScalar(BYTE_MAX).round().toArray(texels, offset);
            texels[offset + 3] = (paint.unlit ?? 0) * BYTE_MAX;
            sampleRamp(paint.glowRamp ?? ramp, tone)
                .multiplyScalar((paint.glow ?? 0) * BYTE_MAX)
                .toArray(texels, offset + RAMP_TEXEL_COUNT * CHANNEL_COUNT);
        }
    });
    return texels;
}
