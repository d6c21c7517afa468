import { buildPdf, drawText } from "../../dev/buildPdf.js";

export const OUTING_CONTENT = drawText("5月12日　遠足　水筒・お弁当・レジャーシート", 60, 100, {
  size: 16
});

export const OUTING_PDF = buildPdf([{ content: OUTING_CONTENT }]);
