import { once } from "node:events";
import { request as createRequest } from "node:http";
import { json } from "node:stream/consumers";
import { onTestFinished } from "vitest";
import { createForm, expectDocumentedResponse } from "./client.js";

async function readResponse(request) {
  const [response] = await once(request, "response");
  const { statusCode: status, headers } = response;
  const result = { status, headers, body: await json(response) };
  expectDocumentedResponse("post", "/read", result);
  return result;
}

export async function encodeForm(fields) {
  const encoded = new Response(createForm(fields));
  return {
    body: Buffer.from(await encoded.arrayBuffer()),
    contentType: encoded.headers.get("content-type")
  };
}

/**
 * Sends the headers of a chunked POST /read, and leaves writing `body` to `request` to the test.
 * `getResponse()` resolves once the whole response has arrived.
 */
export async function startManualUpload(server, { fields, headers } = {}) {
  const { body, contentType } = await encodeForm(fields);
  const request = createRequest(`${server.url}/read`, {
    method: "POST",
    headers: { "content-type": contentType, ...headers }
  });
  const response = readResponse(request);
  // A test that abandons its upload never asks for the response.
  response.catch(() => {});
  request.on("error", () => {}).flushHeaders();
  onTestFinished(() => request.destroy());
  return { request, body, getResponse: () => response };
}
