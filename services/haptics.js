import {
  ImpactFeedbackStyle,
  impactAsync,
  notificationAsync,
  NotificationFeedbackType
} from "expo-haptics";

// A device without a vibration motor must not fail the action that the feedback accompanies.
function ignoreError() {}

export const haptics = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light).catch(ignoreError),
  notifySuccess: () => notificationAsync(NotificationFeedbackType.Success).catch(ignoreError)
};
