import * as Haptics from 'expo-haptics';

/** Haptics are optional feedback, so a device that rejects the call must not fail the action. */
function ignoreRejection(feedback: Promise<void>): void {
  void Promise.allSettled([feedback]);
}

export function playSelectionHaptic(): void {
  ignoreRejection(Haptics.selectionAsync());
}

export function playSuccessHaptic(): void {
  ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
}

export function playErrorHaptic(): void {
  ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error));
}
