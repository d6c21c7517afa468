// Writes openapi.json and the app's types. With --check, fails when either file is stale.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import openapiTS, { astToString } from "openapi-typescript";
import { buildOpenApiDocument } from "../src/api/buildOpenApiDocument.js";

const TYPES_HEADER = "// Generated from server/openapi.json by `npm run generate:api`.\n\n";

const documentText = `${JSON.stringify(buildOpenApiDocument(), null, 2)}\n`;
const outputs = [
  { url: new URL("../openapi.json", import.meta.url), content: documentText },
  {
    url: new URL("../../api/schema.d.ts", import.meta.url),
    content: TYPES_HEADER + astToString(await openapiTS(documentText))
  }
];

for (const { url, content } of outputs) {
  if (!process.argv.includes("--check")) {
    mkdirSync(new URL(".", url), { recursive: true });
    writeFileSync(url, content);
  } else if (!existsSync(url) || readFileSync(url, "utf8") !== content) {
    console.error(`${fileURLToPath(url)} is stale; run npm run generate:api --prefix server`);
    process.exitCode = 1;
  }
}
