import { readFileSync } from 'node:fs';

import { expect, test } from '../support/fixtures';
import { createSpot, openSpot } from '../support/journalSteps';
import type { PreviewApp } from '../support/PreviewApp';
import { includeLocation, receiveSharedFile } from '../support/transferSteps';

/** Its EXIF data holds the position 46.6021, 8.229 and the place name Guttannen. */
const GEOTAGGED_PHOTO_PATH = 'e2e/fixtures/geotagged.jpg';

function listChunkTypes(png: Buffer) {
    const types = new Set<string>();
    for (let offset = 8; offset < png.length; offset += png.readUInt32BE(offset) + 12) {
        types.add(png.toString('latin1', offset + 4, offset + 8));
    }
    return [...types];
}

async function openCard(app: PreviewApp, name: string, mediaPaths: string[] = []) {
    await app.open();
    await createSpot(app, { name, mediaPaths });
    await app.pressButton('Share');
}

test('acceptance 4: a card without location holds no coordinates or place name', async ({
    app,
}) => {
    expect(readFileSync(GEOTAGGED_PHOTO_PATH).includes('Guttannen')).toBe(true);
    await openCard(app, 'Veil Falls', [GEOTAGGED_PHOTO_PATH]);

    const { name, content } = await receiveSharedFile(app, 'Share card');

    expect(name).toBe('fernmark-card.png');
    expect([content.readUInt32BE(16), content.readUInt32BE(20)]).toEqual([1080, 1350]);
    expect(listChunkTypes(content)).toEqual(['IHDR', 'IDAT', 'IEND']);

    // Identical bytes for another position prove that no pixel depends on the position.
    await app.queryRows('UPDATE spots SET lat = -33.8568, lon = 151.2153');
    await app.restart();
    await openSpot(app, 'Veil Falls');
    await app.pressButton('Share');
    expect((await receiveSharedFile(app, 'Share card')).content.equals(content)).toBe(true);

    await includeLocation(app);
    await expect(app.page.getByRole('figure')).toContainText('-33.85680, 151.21530');
    expect((await receiveSharedFile(app, 'Share card')).content.equals(content)).toBe(false);
});

test('the location is off again when the card is reopened', async ({ app }) => {
    await openCard(app, 'Veil Falls');
    await includeLocation(app);
    await app.pressButton('Close');
    await app.pressButton('Share');
    await expect(app.page.getByRole('switch', { name: 'Include location' })).not.toBeChecked();
});
