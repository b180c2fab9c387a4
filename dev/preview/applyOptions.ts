import { parseCoordinates } from '../../app/src/domain/coordinates';
import { loadDemoLibrary } from '../demo/demoPhotoLibrary';
import type { PreviewDependencies } from './previewDependencies';
import type { PreviewOptions } from './previewOptions';

type Changes = Partial<PreviewOptions>;

function applyLocationOptions({ location }: PreviewDependencies, changes: Changes): void {
    const position = parseCoordinates(changes.position ?? '');
    if ('lat' in position) {
        location.setPosition(position);
    }
    if (changes.accuracy !== undefined) {
        location.setPosition({ accuracyM: Number(changes.accuracy) || null });
    }
    if (changes.heading !== undefined) {
        location.hasCompass = changes.heading !== '';
        location.setHeading(Number(changes.heading));
    }
    if (changes.location) {
        location.permission = changes.location;
    }
    if (changes.gps) {
        location.servicesEnabled = changes.gps !== 'servicesOff';
        location.hasSignal = changes.gps === 'working';
        location.cachedFixAgeMs = {
            working: 0,
            staleFix: 300_000,
            noSignal: null,
            servicesOff: null,
        }[changes.gps];
    }
}

async function applyBillingOptions(
    { billing }: PreviewDependencies,
    changes: Changes,
): Promise<void> {
    if (changes.billing) {
        billing.mode = changes.billing;
    }
    if (changes.premium) {
        await (changes.premium === '1' ? billing.grantPremium() : billing.lapsePremium());
    }
}

/** Sets the state of the simulated device. Options that are absent from `changes` keep theirs. */
export async function applyOptions(
    dependencies: PreviewDependencies,
    changes: Changes,
): Promise<void> {
    const { clock, disk, network, notifications, photoLibrary, sqlDriver } = dependencies;
    if (changes.date !== undefined) {
        clock.setTime(changes.date ? new Date(changes.date).getTime() : Date.now());
    }
    applyLocationOptions(dependencies, changes);
    if (changes.photoAccess) {
        photoLibrary.permission = changes.photoAccess;
    }
    if (changes.photos) {
        loadDemoLibrary(photoLibrary, changes.photos);
    }
    if (changes.notifications) {
        notifications.permission = changes.notifications;
    }
    if (changes.network) {
        network.setState({
            isOnline: changes.network !== 'airplane',
            isWifi: changes.network === 'wifi',
        });
    }
    if (changes.diskFull) {
        disk.isFull = changes.diskFull === '1';
    }
    if (changes.database) {
        sqlDriver.setMode(changes.database);
    }
    await applyBillingOptions(dependencies, changes);
}
