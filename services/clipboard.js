import { getStringAsync } from "expo-clipboard";

export const clipboard = {
  /** Resolves with "" when the clipboard has no text, or when iOS's paste prompt is refused. */
  getText: () => getStringAsync()
};
