import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  // A device without a haptic engine rejects; the action that the effect accompanies still holds.
  HAPTIC_EFFECTS[effect]().catch(() => undefined);
}
