/** Checks the bundles that `npm run build:release` exports, and the declared permissions. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const EXPORT_DIRECTORY = 'app/dist';
/** Three weights of DM Sans and one icon font. */
const EXPECTED_FONT_COUNT = 4;

interface ExportMetadata {
    fileMetadata: Record<string, { bundle: string; assets: { ext: string }[] }>;
}

interface NativeConfig {
    ios: { infoPlist: object; entitlements: object };
    android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
}

function readExportedJson<Content>(path: string): Content {
    return JSON.parse(readFileSync(`${EXPORT_DIRECTORY}/${path}`, 'utf8')) as Content;
}

function checkBundle(platform: string): void {
    const { bundle, assets } =
        readExportedJson<ExportMetadata>('metadata.json').fileMetadata[platform];
    const { sources, debugId } = readExportedJson<{ sources: string[]; debugId: string }>(
        `${bundle}.map`,
    );

    assert.match(bundle, /\.hbc$/, `The ${platform} bundle is not Hermes bytecode`);
    assert.ok(
        sources.includes('/app/index.tsx'),
        `The ${platform} source map does not list /app/index.tsx`,
    );
    assert.deepEqual(
        sources.filter((source) => source.startsWith('/dev/')),
        [],
    );
    assert.equal(assets.filter((asset) => asset.ext === 'ttf').length, EXPECTED_FONT_COUNT);
    assert.ok(
        readFileSync(`${EXPORT_DIRECTORY}/${bundle}`).includes(`sentry-dbid-${debugId}`),
        `The ${platform} bundle lacks the debug id of its source map`,
    );
    console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

function checkPermissions(): void {
    const output = execFileSync('expo', ['config', '--type', 'introspect', '--json'], {
        cwd: 'app',
        encoding: 'utf8',
    });
    const { ios, android } = JSON.parse(output)._internal.modResults as NativeConfig;

    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(usageKeys.sort(), [
        // expo-dev-client removes this one from release builds in an Xcode build phase.
        'NSLocalNetworkUsageDescription',
        'NSLocationWhenInUseUsageDescription',
        'NSPhotoLibraryUsageDescription',
    ]);
    assert.deepEqual(ios.entitlements, {});

    const permissions = android.manifest.manifest['uses-permission']
        .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
        .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));
    assert.deepEqual(permissions.sort(), [
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'ACCESS_MEDIA_LOCATION',
        'INTERNET',
        'READ_EXTERNAL_STORAGE',
        'READ_MEDIA_IMAGES',
        'READ_MEDIA_VISUAL_USER_SELECTED',
        'VIBRATE',
        'WRITE_EXTERNAL_STORAGE',
    ]);
    console.log('permissions: as expected');
}

checkBundle('ios');
checkBundle('android');
checkPermissions();
