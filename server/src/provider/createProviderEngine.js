import { setTimeout as sleep } from "node:timers/promises";
import Anthropic, { APIConnectionError } from "@anthropic-ai/sdk";
import { zodOutputFormat } from "@anthropic-ai/sdk/helpers/zod";
import sharp from "sharp";
import { outputSchema } from "./outputSchema.js";
import { parseOutput } from "./parseOutput.js";
import { SYSTEM_PROMPT } from "./prompt.js";
import { mapRequestError, mapStopReason } from "./providerProblems.js";

const MAX_OUTPUT_TOKENS = 16_000;
const RETRY_DELAYS_MS = [500, 1500];
// The size that the app uploads. At this size and quality, even noise stays under the provider's
// limit of 5 MB an image.
const MAX_IMAGE_SIDE = 2000;
const JPEG_QUALITY = 85;

/** Re-encodes as an upright sRGB JPEG with no metadata, so no EXIF data reaches the provider. */
async function buildPageBlocks(page, pageIndex) {
  const image = await sharp(page, { autoOrient: true })
    .resize(MAX_IMAGE_SIDE, MAX_IMAGE_SIDE, { fit: "inside", withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
  const source = { type: "base64", media_type: "image/jpeg", data: image.toString("base64") };
  return [
    { type: "text", text: `Page ${pageIndex + 1}:` },
    { type: "image", source }
  ];
}

async function buildRequest(model, pages) {
  const content = [];
  for (const [pageIndex, page] of pages.entries()) {
    content.push(...(await buildPageBlocks(page, pageIndex)));
  }
  content.push({ type: "text", text: "Transcribe the schedule on these pages." });
  return {
    model,
    max_tokens: MAX_OUTPUT_TOKENS,
    system: SYSTEM_PROMPT,
    messages: [{ role: "user", content }],
    // Thinking cannot be disabled on every model; low effort is the portable way to shorten it.
    output_config: { effort: "low", format: zodOutputFormat(outputSchema) }
  };
}

const isTransientError = (error) => error instanceof APIConnectionError || error.status >= 500;

/**
 * Replaces the SDK's retries, which sleep for any Retry-After: a rate limit would then hold the
 * request until the deadline, and be reported as a timeout.
 */
async function createMessageWithRetries(client, request, signal) {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await client.messages.create(request, { signal });
    } catch (error) {
      if (!isTransientError(error)) throw error;
      await sleep(delayMs, undefined, { signal });
    }
  }
  return client.messages.create(request, { signal });
}

/** @returns {import("../candidates/printedSheet.js").Engine} */
export function createProviderEngine({ apiKey, baseUrl, model }) {
  // The SDK's debug log, which ANTHROPIC_LOG would turn on, prints request and response bodies.
  const client = new Anthropic({ apiKey, baseURL: baseUrl, maxRetries: 0, logLevel: "off" });

  return {
    async readSheet(pages, { signal }) {
      const request = await buildRequest(model, pages);
      const message = await createMessageWithRetries(client, request, signal).catch((error) => {
        signal.throwIfAborted();
        throw mapRequestError(error);
      });
      if (message?.stop_reason !== "end_turn") throw mapStopReason(message?.stop_reason);
      const textBlocks = message.content.filter(({ type }) => type === "text");
      return parseOutput(textBlocks.map(({ text }) => text).join(""), pages.length);
    },
    async close() {}
  };
}
