import { looksDrawn, photoFrame } from './portrait';

test.each([
  [[300, 400], { left: 0, top: 0, width: 300, height: 400 }],
  [[480, 400], { left: 90, top: 0, width: 300, height: 400 }],
  [[300, 500], { left: 0, top: 25, width: 300, height: 400 }],
])('a picture of %j is cut to 3:4', ([width, height], frame) =>
  expect(photoFrame({ width, height })).toEqual(frame),
);

test('a logo looks drawn, and a grey portrait before a white wall does not', () => {
  const pixels = greyAt =>
    Array.from({ length: 4000 }, (_, at) => (at % 4 === 3 ? 255 : greyAt(at >> 2)));
  expect(looksDrawn(pixels(at => (at < 100 ? at : at % 2 ? 255 : 30)))).toBe(true);
  expect(looksDrawn(pixels(at => (at < 600 ? 255 : at % 200)))).toBe(false);
});
