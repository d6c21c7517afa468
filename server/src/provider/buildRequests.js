import { zodOutputFormat } from "@anthropic-ai/sdk/helpers/zod";
import sharp from "sharp";
import { outputSchema } from "./outputSchema.js";
import { SYSTEM_PROMPT } from "./prompt.js";

const MAX_OUTPUT_TOKENS = 16_000;
// The size that the app uploads. At this size and quality, even noise stays under the provider's
// limit of 5 MB an image.
const MAX_IMAGE_SIDE = 2000;
const JPEG_QUALITY = 85;
// A monthly schedule prints about 60 numbers, and an annual plan several hundred.
const MAX_NUMBER_COUNT_PER_REQUEST = 100;
const MAX_REQUEST_COUNT = 4;
const MAX_DAY = 31;

/** Re-encodes as an upright sRGB JPEG with no metadata, so no EXIF data reaches the provider. */
async function buildImageBlocks({ jpeg }, pageIndex) {
  const image = await sharp(jpeg, { autoOrient: true })
    .resize(MAX_IMAGE_SIDE, MAX_IMAGE_SIDE, { fit: "inside", withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
  const source = { type: "base64", media_type: "image/jpeg", data: image.toString("base64") };
  return [
    { type: "text", text: `Page ${pageIndex + 1}:` },
    { type: "image", source }
  ];
}

/** A text goes in a document block of its own, so that it is never part of an instruction. */
async function buildSheetBlocks({ type, pages }) {
  if (type !== "text") return (await Promise.all(pages.map(buildImageBlocks))).flat();
  const source = { type: "text", media_type: "text/plain", data: pages[0].text };
  return [{ type: "document", source }];
}

function countNumbers(document) {
  const lineTexts = document.pages.flatMap(({ lines }) => lines.map(({ text }) => text));
  return lineTexts.join("\n").match(/\p{Nd}+/gu)?.length ?? 0;
}

/** Divides the work by day of the month, which is even for any layout and number of pages. */
function listScopeInstructions(document) {
  const neededCount = Math.ceil(countNumbers(document) / MAX_NUMBER_COUNT_PER_REQUEST);
  const requestCount = Math.min(neededCount, MAX_REQUEST_COUNT);
  if (requestCount <= 1) return ["Transcribe the whole schedule."];
  const dayCount = Math.ceil(MAX_DAY / requestCount);
  return Array.from({ length: requestCount }, (_, index) => {
    const days = `${index * dayCount + 1} to ${Math.min(MAX_DAY, (index + 1) * dayCount)}`;
    const undated = index === 0 ? "Include" : "Leave out";
    return (
      `Transcribe only the dates, and the ranges that start, on days ${days} of any month. ` +
      `${undated} events without a date.`
    );
  });
}

/**
 * Resolves to the requests for a ReadInput: one, or several for a sheet whose output would not
 * finish before the deadline. Each has all the pages, since a back page depends on the front.
 */
export async function buildRequests({ model, input, document, scanDate }) {
  const sheetBlocks = await buildSheetBlocks(input);
  return listScopeInstructions(document).map((instruction) => ({
    model,
    max_tokens: MAX_OUTPUT_TOKENS,
    system: SYSTEM_PROMPT,
    messages: [
      {
        role: "user",
        content: [...sheetBlocks, { type: "text", text: `Today is ${scanDate}. ${instruction}` }]
      }
    ],
    // Thinking cannot be disabled on every model; low effort is the portable way to shorten it.
    output_config: { effort: "low", format: zodOutputFormat(outputSchema) }
  }));
}
