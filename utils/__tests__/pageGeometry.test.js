import { parseBox, rotateBox } from "../pageGeometry";

const TOP_LEFT_BOX = { x: 0, y: 0, width: 0.5, height: 0.25 };

test.each([
  [0, TOP_LEFT_BOX],
  [1, { x: 0.75, y: 0, width: 0.25, height: 0.5 }],
  [2, { x: 0.5, y: 0.75, width: 0.5, height: 0.25 }],
  [3, { x: 0, y: 0.5, width: 0.25, height: 0.5 }]
])("%i clockwise quarter turns move the top left box to %j", (quarterTurnCount, expected) => {
  expect(rotateBox(TOP_LEFT_BOX, quarterTurnCount)).toEqual(expected);
});

test.each([undefined, "", "{", '{"x":2,"y":0,"width":1,"height":1}'])("%j is no box", (json) => {
  expect(parseBox(json)).toBeNull();
});
