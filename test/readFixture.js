import { readFileSync } from "node:fs";

export function readFixture(fileName) {
  return new Uint8Array(readFileSync(require.resolve(`./fixtures/${fileName}`)));
}
