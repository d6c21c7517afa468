import Anthropic from "@anthropic-ai/sdk";
import { readDocument } from "../reading/readDocument.js";
import { buildRequests } from "./buildRequests.js";
import { parseOutput } from "./parseOutput.js";
import { requestOutput } from "./requestOutput.js";

/** Every request saw all the pages, so the first one's title and issue dates serve for all. */
function joinSheets(sheets) {
  return {
    ...sheets[0],
    entries: sheets.flatMap(({ entries }) => entries),
    otherDates: sheets.flatMap(({ otherDates }) => otherDates)
  };
}

/**
 * Creates the engine that reads with a vision model. `pool` runs the tasks of worker.js, which
 * build the Document for the response's lines and boxes. Closing the engine closes it.
 *
 * @returns {import("../reading/engine.js").Engine}
 */
export function createProviderEngine({ apiKey, baseUrl, model, pool }) {
  // The SDK's debug log, which ANTHROPIC_LOG would turn on, prints request and response bodies.
  const client = new Anthropic({ apiKey, baseURL: baseUrl, maxRetries: 0, logLevel: "off" });

  /** Sends the requests together. When one fails, the others are closed. */
  async function requestOutputs(requests, signal) {
    const ended = new AbortController();
    const requestSignal = AbortSignal.any([signal, ended.signal]);
    try {
      return await Promise.all(
        requests.map((request) => requestOutput(client, request, requestSignal))
      );
    } finally {
      ended.abort();
    }
  }

  async function readSheet(input, { scanDate, signal }) {
    const document = await pool.runJob((runTask) => readDocument(input, runTask), signal);
    const requests = await buildRequests({ model, input, document, scanDate });
    const outputs = await requestOutputs(requests, signal);
    const printedSheet = joinSheets(outputs.map((text) => parseOutput(text, input.pages.length)));
    return pool.runJob(
      (runTask) => runTask("resolveProviderSheet", { printedSheet, document, scanDate }),
      signal
    );
  }

  return { readSheet, close: pool.close };
}
