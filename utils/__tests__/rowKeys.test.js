import * as fc from "fast-check";

import { assignRowKeys } from "../rowKeys";

const PREVIOUS_KEYS = assignRowKeys(["a", "b", "c"]);

test("an id keeps its key when its position changes", () => {
  expect(assignRowKeys(["b", "c"], PREVIOUS_KEYS).get("b")).toBe("1");
});

test("new ids take the keys of the ids that are gone", () => {
  expect([...assignRowKeys(["x", "b", "y"], PREVIOUS_KEYS).values()]).toEqual(["0", "1", "2"]);
});

test("every id has its own key after any sequence of lists", () => {
  const idLists = fc.array(fc.shuffledSubarray([..."abcdefgh"]), { minLength: 1 });

  fc.assert(
    fc.property(idLists, (lists) => {
      const keysById = lists.reduce((keys, ids) => assignRowKeys(ids, keys), new Map());
      const keys = [...keysById.values()].filter((key) => key !== undefined);

      expect(new Set(keys).size).toBe(lists.at(-1).length);
    }),
    { seed: 1 }
  );
});
