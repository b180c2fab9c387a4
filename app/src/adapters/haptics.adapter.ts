import {
    impactAsync,
    ImpactFeedbackStyle,
    notificationAsync,
    NotificationFeedbackType,
    selectionAsync,
} from 'expo-haptics';

import type { HapticEffect, Haptics } from '../ports/Haptics';

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
    selection: () => selectionAsync(),
    light: () => impactAsync(ImpactFeedbackStyle.Light),
    medium: () => impactAsync(ImpactFeedbackStyle.Medium),
    success: () => notificationAsync(NotificationFeedbackType.Success),
    warning: () => notificationAsync(NotificationFeedbackType.Warning),
    error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: Haptics = {
    playEffect(effect) {
        // Rejects on a device without a vibration motor.
        EFFECTS[effect]().catch(() => undefined);
    },
};
