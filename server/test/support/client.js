import { readFileSync } from "node:fs";
import Ajv from "ajv/dist/2020.js";
import addFormats from "ajv-formats";
import { expect } from "vitest";
import { BLANK_PAGE } from "./images.js";

const document = JSON.parse(readFileSync(new URL("../../openapi.json", import.meta.url), "utf8"));
const ajv = addFormats(new Ajv({ strict: false })).addSchema(document, "openapi.json");

/** Fails the test unless openapi.json documents this status, media type, body and headers. */
export function expectDocumentedResponse(method, path, { status, headers, body }) {
  const definition = document.paths[path][method].responses[status];
  const mediaType = headers["content-type"].split(";")[0];
  expect(Object.keys(definition?.content ?? {}), `status ${status}`).toEqual([mediaType]);

  const validate = ajv.getSchema(`openapi.json${definition.content[mediaType].schema.$ref}`);
  validate(body);
  expect(validate.errors).toBeNull();
  if (body.code) expect(definition.description).toContain(body.code);
  if (definition.headers) expect(headers["retry-after"]).toMatch(/^[1-9]\d*$/);
}

/** Resolves to `{ status, headers, body }`, validated against openapi.json. */
export async function sendRequest(server, method, path, options) {
  const response = await fetch(server.url + path, { method, ...options });
  const headers = Object.fromEntries(response.headers);
  const result = { status: response.status, headers, body: await response.json() };
  expectDocumentedResponse(method, path, result);
  return result;
}

/**
 * Builds a valid form, with one blank page unless `overrides` has a PDF or a text. A field set to
 * null is left out; an array repeats the field.
 */
export function createForm(overrides = {}) {
  const fields = {
    pages: "pdf" in overrides || "text" in overrides ? null : [BLANK_PAGE],
    scanDate: "2027-04-28",
    timeZone: "Asia/Tokyo",
    ...overrides
  };
  const form = new FormData();
  for (const [name, values] of Object.entries(fields)) {
    for (const value of [values ?? []].flat()) {
      if (typeof value === "string") form.append(name, value);
      else form.append(name, new Blob([value]), "upload");
    }
  }
  return form;
}

export function postRead(server, fields, options) {
  return sendRequest(server, "post", "/read", { body: createForm(fields), ...options });
}

/** Starts a read, and returns a function that closes its connection. */
export function startCancellableRead(server, fields) {
  const controller = new AbortController();
  const response = postRead(server, fields, { signal: controller.signal });
  return async function cancelRead() {
    controller.abort();
    await expect(response).rejects.toMatchObject({ name: "AbortError" });
  };
}

/** Sends one read for each of `requests` in turn, and resolves to the statuses. */
export async function collectStatuses(server, requests) {
  const statuses = [];
  for (const { headers, ...fields } of requests) {
    statuses.push((await postRead(server, fields, { headers })).status);
  }
  return statuses;
}
