import type { Coordinates } from '../../app/src/domain/types';
import {
    canReadPhotos,
    type PhotoAsset,
    type PhotoLibrary,
    PhotoLocationDeniedError,
    type PhotoPermission,
} from '../../app/src/ports/PhotoLibrary';

export interface FakePhoto extends PhotoAsset {
    position: Coordinates | null;
    uri?: string;
    isUnreadable?: boolean;
}

/** How many photos `limited` access permits at first, and each `selectMorePhotos` adds. */
const SELECTION_STEP = 40;

export class FakePhotoLibrary implements PhotoLibrary {
    permission: PhotoPermission = 'granted';
    /** The user's answer to the system prompt. */
    promptAnswer: PhotoPermission = 'granted';
    selectedCount = SELECTION_STEP;
    isLocationDenied = false;
    /** Duration of each `readLocation` call. */
    readDelayMs = 0;
    locationReadCount = 0;

    private photos: FakePhoto[] = [];
    private photosById = new Map<string, FakePhoto>();
    private readonly listeners = new Set<() => void>();

    setPhotos(photos: readonly FakePhoto[]): void {
        this.photos = [...photos].sort(
            (first, second) => (second.takenAt ?? 0) - (first.takenAt ?? 0),
        );
        this.photosById = new Map(photos.map((photo) => [photo.assetId, photo]));
        this.notifyListeners();
    }

    async getPermission(): Promise<PhotoPermission> {
        return this.permission;
    }

    async requestPermission(): Promise<PhotoPermission> {
        if (this.permission === 'undetermined') {
            this.permission = this.promptAnswer;
        }
        return this.permission;
    }

    async selectMorePhotos(): Promise<void> {
        this.selectedCount += SELECTION_STEP;
        this.notifyListeners();
    }

    async listAssets(offset: number, limit: number): Promise<PhotoAsset[]> {
        this.assertAccess();
        const permittedCount = this.permission === 'limited' ? this.selectedCount : Infinity;
        return this.photos
            .slice(offset, Math.min(offset + limit, permittedCount))
            .map(({ assetId, takenAt }) => ({ assetId, takenAt }));
    }

    async readLocation(assetId: string): Promise<Coordinates | null> {
        this.locationReadCount += 1;
        if (this.readDelayMs > 0) {
            await new Promise((resolve) => setTimeout(resolve, this.readDelayMs));
        }
        this.assertAccess();
        if (this.isLocationDenied) {
            throw new PhotoLocationDeniedError();
        }
        const photo = this.photosById.get(assetId);
        if (!photo || photo.isUnreadable) {
            throw new Error(`Cannot read assetId ${assetId}`);
        }
        return photo.position;
    }

    getImageUri(assetId: string): string {
        return this.photosById.get(assetId)?.uri ?? `ph://${assetId}`;
    }

    subscribeToChanges(listener: () => void): () => void {
        this.listeners.add(listener);
        return () => this.listeners.delete(listener);
    }

    private notifyListeners(): void {
        this.listeners.forEach((listener) => listener());
    }

    private assertAccess(): void {
        if (!canReadPhotos(this.permission)) {
            throw new Error(`Photo permission is ${this.permission}`);
        }
    }
}
