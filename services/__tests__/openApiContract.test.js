import openApi from "../../server/openapi.json";
import { READ_FAILURE_TEXTS } from "../../utils/failureTexts";
import { ERROR_CODES_BY_PROBLEM } from "../parseReadProblem";
import { parseReadResponse } from "../parseReadResponse";

const { schemas } = openApi.components;
// Values for the fields whose schema is a pattern.
const EXAMPLES_BY_FIELD = {
  date: "2027-05-12",
  startTime: "09:00",
  endTime: "10:00",
  dismissalTime: "13:30"
};

/** Builds a value with every field of `schema`, each different from the parser's default. */
function buildExample(schema, fieldName) {
  if (fieldName in EXAMPLES_BY_FIELD) return EXAMPLES_BY_FIELD[fieldName];
  if (schema.$ref) return buildExample(schemas[schema.$ref.split("/").at(-1)]);
  const [alternative] = schema.allOf ?? schema.anyOf ?? schema.oneOf ?? [];
  if (alternative) return buildExample(alternative);
  if (schema.enum) return schema.enum.at(-1);
  if (schema.items) return [buildExample(schema.items)];
  if (schema.properties) {
    const fields = Object.entries(schema.properties);
    return Object.fromEntries(fields.map(([name, field]) => [name, buildExample(field, name)]));
  }
  return { string: "text", integer: 2, number: 0.5 }[[schema.type].flat()[0]];
}

test("the parser keeps every field of the server's response", () => {
  const response = buildExample(schemas.ReadResponse);

  expect(parseReadResponse(JSON.stringify(response), 1)).toStrictEqual(response);
});

test("the app knows exactly the server's problem codes", () => {
  const problemCodes = schemas.Problem.properties.code.enum;

  expect(Object.keys(ERROR_CODES_BY_PROBLEM).sort()).toEqual([...problemCodes].sort());
});

test("every problem code has a message", () => {
  const errorCodes = Object.values(ERROR_CODES_BY_PROBLEM);

  expect(errorCodes.filter((code) => !(code in READ_FAILURE_TEXTS))).toEqual([]);
});
