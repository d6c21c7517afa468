import { createChild, createEvent, createScan } from "../factories";

export const HANA = createChild({ id: "hana", name: "はな" });
export const SORA = createChild({ id: "sora", name: "そら", color: "#5B9FD0" });

export const TRIP_LABELS = ["水筒", "お弁当", "レジャーシート"];
export const TRIP = createEvent({ id: "trip", labels: TRIP_LABELS });

export const DRAFT = createScan({ id: "draft", status: "draft" });
export const SHEET = createScan({ id: "sheet", pagePaths: ["front", "back"] });
