import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

function play(vibration: Promise<void>): void {
  // A device with no motor changes nothing for the caller.
  vibration.catch(() => {});
}

export const haptics = {
  success: (): void => play(notificationAsync(NotificationFeedbackType.Success)),
  warning: (): void => play(notificationAsync(NotificationFeedbackType.Warning)),
  selection: (): void => play(selectionAsync()),
};
