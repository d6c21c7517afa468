/** Returns the `sample` and `state` query parameters, and removes them so a reload keeps the data. */
export function takeLaunchParameters() {
  const url = new URL(location.href);
  const sampleParameter = url.searchParams.get("sample");
  const statePatches = JSON.parse(url.searchParams.get("state") ?? "{}");
  url.searchParams.delete("sample");
  url.searchParams.delete("state");
  history.replaceState(null, "", url);
  return { sampleParameter, statePatches };
}
