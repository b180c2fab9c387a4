import type { Clock } from '../../app/src/ports/Clock';
import type {
    LocationPermission,
    LocationService,
    PositionFix,
    Unsubscribe,
} from '../../app/src/ports/LocationService';

type Position = Omit<PositionFix, 'timestamp'>;

export class FakeLocationService implements LocationService {
    /** A request changes `undetermined` to `granted`. */
    permission: LocationPermission = 'granted';
    servicesEnabled = true;
    /** Without a signal, `getCurrentPosition` stays pending and watchers receive nothing. */
    hasSignal = true;
    hasCompass = true;
    /** Age of the system's cached fix, or `null` when it has none. */
    cachedFixAgeMs: number | null = 0;

    private readonly clock: Clock;
    private position: Position = { lat: 46.6021, lon: 8.229, accuracyM: 8 };
    private headingDegrees = 0;
    private readonly positionListeners = new Set<(fix: PositionFix) => void>();
    private readonly headingListeners = new Set<(headingDegrees: number) => void>();

    constructor(clock: Clock) {
        this.clock = clock;
    }

    get watcherCount(): number {
        return this.positionListeners.size + this.headingListeners.size;
    }

    setPosition(changes: Partial<Position>): void {
        this.position = { ...this.position, ...changes };
        this.positionListeners.forEach((listener) => listener(this.createFix()));
    }

    setHeading(headingDegrees: number): void {
        this.headingDegrees = headingDegrees;
        this.headingListeners.forEach((listener) => listener(headingDegrees));
    }

    async getPermission(): Promise<LocationPermission> {
        return this.permission;
    }

    async requestPermission(): Promise<LocationPermission> {
        if (this.permission === 'undetermined') {
            this.permission = 'granted';
        }
        return this.permission;
    }

    async areServicesEnabled(): Promise<boolean> {
        return this.servicesEnabled;
    }

    getCurrentPosition(): Promise<PositionFix> {
        return this.hasSignal ? Promise.resolve(this.createFix()) : new Promise(() => undefined);
    }

    async getLastKnownPosition(): Promise<PositionFix | null> {
        return this.cachedFixAgeMs === null ? null : this.createFix(this.cachedFixAgeMs);
    }

    async watchPosition(listener: (fix: PositionFix) => void): Promise<Unsubscribe> {
        this.positionListeners.add(listener);
        if (this.hasSignal) {
            listener(this.createFix());
        }
        return () => this.positionListeners.delete(listener);
    }

    async watchHeading(listener: (headingDegrees: number) => void): Promise<Unsubscribe> {
        if (!this.hasCompass) {
            throw new Error('Heading updates are unavailable because hasCompass is false');
        }
        this.headingListeners.add(listener);
        listener(this.headingDegrees);
        return () => this.headingListeners.delete(listener);
    }

    private createFix(ageMs: number = 0): PositionFix {
        return { ...this.position, timestamp: this.clock.now() - ageMs };
    }
}
