export type HapticEffect = 'selection' | 'light' | 'medium' | 'success' | 'warning' | 'error';

export interface Haptics {
    playEffect(effect: HapticEffect): void;
}
