import { readFileSync, readdirSync } from "node:fs";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createOcrEngine } from "../../src/reading/createOcrEngine.js";

const CASES_DIRECTORY = new URL("../sheets/cases/", import.meta.url);
const CASE_NAMES = readdirSync(CASES_DIRECTORY)
  .filter((fileName) => fileName.endsWith(".json"))
  .map((fileName) => fileName.replace(/\.json$/, ""));

const readCaseFile = (fileName) => readFileSync(new URL(fileName, CASES_DIRECTORY));

/** A label lists the acceptable titles, and leaves items unscored with null. */
function createExpectation({ titles, items, optional: _optional, warnings = [], ...fields }) {
  return { ...fields, title: expect.toBeOneOf(titles), warnings, ...(items && { items }) };
}

let engine;

beforeAll(async () => {
  engine = await createOcrEngine({ workerCount: 1 });
});

afterAll(() => engine.close());

test.each(CASE_NAMES)("reads every labeled field of the %s sheet", async (name) => {
  const { scanDate, events } = JSON.parse(readCaseFile(`${name}.json`));

  const input = { type: "photos", pages: [{ jpeg: readCaseFile(`${name}.jpg`) }] };

  const { candidates } = await engine.readSheet(input, { scanDate });

  expect(candidates).toMatchObject(events.map(createExpectation));
});
