import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  shutter: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  // A device without a vibrator rejects, which must not affect the action being confirmed.
  HAPTIC_EFFECTS[effect]().catch(() => undefined);
}
