const SHARE_LINK = /^[^/]*\/\/expo-sharing/;

/**
 * expo-sharing opens the app with a link that names no screen. Following it would cover an open
 * form, so the router ignores it, and useIncomingShares decides what to show.
 */
export function redirectSystemPath({ path, initial }) {
  if (!SHARE_LINK.test(path)) return path;
  return initial ? "/" : null;
}
