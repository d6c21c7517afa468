import { OpenApiGeneratorV31, OpenAPIRegistry } from "@asteasolutions/zod-to-openapi";
import { PROBLEMS } from "../problems.js";
import { healthSchema, problemSchema, readRequestSchema, readResponseSchema } from "./schemas.js";

const RETRYABLE_STATUSES = [429, 503];
const RETRY_AFTER_HEADER = {
  description: "Seconds to wait before the next attempt.",
  required: true,
  schema: { type: "integer", minimum: 1 }
};

function buildProblemResponses() {
  const problems = Object.entries(PROBLEMS).filter(([code]) => code !== "notFound");
  const statuses = new Set(problems.map(([, { status }]) => status));
  const buildResponse = (status) => ({
    description: problems
      .filter(([, problem]) => problem.status === status)
      .map(([code, { title }]) => `\`${code}\`: ${title}.`)
      .join(" "),
    ...(RETRYABLE_STATUSES.includes(status) && { headers: { "Retry-After": RETRY_AFTER_HEADER } }),
    content: { "application/problem+json": { schema: problemSchema } }
  });
  return Object.fromEntries([...statuses].map((status) => [status, buildResponse(status)]));
}

export function buildOpenApiDocument() {
  const registry = new OpenAPIRegistry();
  registry.registerPath({
    method: "post",
    path: "/read",
    operationId: "readSheet",
    summary: "Read the photos, PDF or text of a newsletter into candidate events",
    request: {
      body: { required: true, content: { "multipart/form-data": { schema: readRequestSchema } } }
    },
    responses: {
      200: {
        description: "The candidates in date order; empty when the sheet lists no event.",
        content: { "application/json": { schema: readResponseSchema } }
      },
      ...buildProblemResponses()
    }
  });
  registry.registerPath({
    method: "get",
    path: "/healthz",
    operationId: "getHealth",
    summary: "Report that this instance accepts requests",
    responses: {
      200: {
        description: "The instance is running. The database is not checked.",
        content: { "application/json": { schema: healthSchema } }
      }
    }
  });
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: "3.1.0",
    info: { title: "Ashitaku reading server", version: "1.1.0" }
  });
}
