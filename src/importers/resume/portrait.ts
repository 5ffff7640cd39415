import { maxBy } from 'es-toolkit/array';

/** In points on the page. Smaller pictures are icons, and larger ones backgrounds. */
const HEIGHT = { least: 48, most: 300 };
/** Width over height. Wider pictures are logos, banners or signatures. */
const SHAPE = { least: 0.55, most: 1.2 };

/** The largest picture that has the size and shape of a portrait. */
export const likelyPortrait = <T extends { width: number; height: number }>(
  pictures: readonly T[],
) =>
  maxBy(
    pictures.filter(
      ({ width, height }) =>
        height >= HEIGHT.least &&
        height <= HEIGHT.most &&
        width >= height * SHAPE.least &&
        width <= height * SHAPE.most,
    ),
    ({ width, height }) => width * height,
  );
