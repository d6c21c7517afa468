import { AccessibilityInfo } from "react-native";

/** react-native-web lacks this call. A browser's screen reader follows the keyboard focus. */
AccessibilityInfo.sendAccessibilityEvent = (element) => {
  if (element.closest("[role=dialog]")?.contains(document.activeElement)) return;
  element.tabIndex = -1;
  element.style.outline = "none";
  element.focus();
};
