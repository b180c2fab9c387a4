import type { Clipboard } from '../../app/src/ports/Clipboard';
import type { HapticEffect, Haptics } from '../../app/src/ports/Haptics';
import type { SplashScreen } from '../../app/src/ports/SplashScreen';
import type { SystemLinks } from '../../app/src/ports/SystemLinks';

/** Records the requests that the app sends to the operating system without awaiting a result. */
export class FakeSystem implements Clipboard, Haptics, SplashScreen, SystemLinks {
    readonly openedUrls: string[] = [];
    readonly playedEffects: HapticEffect[] = [];
    settingsOpenCount = 0;
    copiedText: string | null = null;
    isSplashVisible = true;

    async openUrl(url: string): Promise<void> {
        this.openedUrls.push(url);
    }

    async openSettings(): Promise<void> {
        this.settingsOpenCount += 1;
    }

    async copyText(text: string): Promise<void> {
        this.copiedText = text;
    }

    playEffect(effect: HapticEffect): void {
        this.playedEffects.push(effect);
    }

    hide(): void {
        this.isSplashVisible = false;
    }
}
