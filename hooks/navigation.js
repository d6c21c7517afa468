import { router } from "expo-router";

/** A screen opened by a link has no history, so it returns to the Events tab. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Closes every stack screen and selects the tab at `path`, which dismissTo alone does not do. */
export function returnToTab(path) {
  router.dismissTo(path);
  router.navigate(path);
}

export function openEvent(eventId) {
  router.navigate(`/event/${eventId}`);
}

export function openNewEvent({ date, childId }) {
  router.navigate({ pathname: "/event/new", params: { date, childId: childId ?? undefined } });
}

export function openPhoto(scanId, pageIndex = 0, boundingBox = null) {
  const box = boundingBox ? JSON.stringify(boundingBox) : undefined;
  router.navigate({ pathname: "/photo", params: { scanId, pageIndex, box } });
}

export function openPackingList(date) {
  router.navigate({ pathname: "/packing", params: { date } });
}
