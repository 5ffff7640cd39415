const times = ([a, b, c, d, e, f], [g, h, i, j, k, l]) => [
  a * g + c * h,
  b * g + d * h,
  a * i + c * j,
  b * i + d * j,
  a * k + c * l + e,
  b * k + d * l + f,
];

const ALL = [-Infinity, Infinity];
const overlap = (one, other) => [Math.max(one[0], other[0]), Math.min(one[1], other[1])];

/** The straight lines on a page of `readPdf`, with their middles in points from its top left corner and the `width` that clipping leaves. */
export function strokesOf({ operators, height }, OPS) {
  const saved = [];
  const strokes = [];
  let pen = {
    matrix: [1, 0, 0, 1, 0, 0],
    width: 1,
    dashes: [],
    color: '#000000',
    clip: { xs: ALL, ys: ALL },
  };
  let clipping = false;
  const set = ([name, value]) => {
    if (name === 'LW') pen.width = value;
    if (name === 'D') pen.dashes = value[0];
  };
  operators.fnArray.forEach((code, index) => {
    const args = operators.argsArray[index];
    if (code === OPS.save) saved.push({ ...pen });
    if (code === OPS.restore) pen = saved.pop();
    if (code === OPS.transform) pen.matrix = times(pen.matrix, args);
    if (code === OPS.setLineWidth) pen.width = args[0];
    if (code === OPS.setDash) pen.dashes = args[0];
    if (code === OPS.setGState) args[0].forEach(set);
    if (code === OPS.setStrokeRGBColor) pen.color = args[0];
    if (code === OPS.setFillRGBColor) pen.fill = args[0];
    if (code === OPS.clip || code === OPS.eoClip) clipping = true;
    if (code !== OPS.constructPath || !args[2]) return;
    const [x1, y1, x2, y2] = args[2];
    const [a, , , d, e, f] = pen.matrix;
    const across = x2 - x1 > y2 - y1;
    const xs = [a * x1 + e, a * x2 + e].sort((low, high) => low - high);
    const ys = [height - d * y1 - f, height - d * y2 - f].sort((low, high) => low - high);
    if (clipping) pen.clip = { xs: overlap(pen.clip.xs, xs), ys: overlap(pen.clip.ys, ys) };
    clipping = false;
    // Chromium writes a dashed line as one filled path that holds a rectangle for each dash.
    const long = Math.max(x2 - x1, y2 - y1) > 3 * Math.min(x2 - x1, y2 - y1);
    const dashes = args[0] === OPS.fill && args[1][0].length > 20 && long;
    if (args[0] !== OPS.stroke && !dashes) return;
    const half = dashes ? 0 : (pen.width * Math.abs(across ? d : a)) / 2;
    const [from, to] = across ? ys : xs;
    const shown = overlap([from - half, to + half], across ? pen.clip.ys : pen.clip.xs);
    strokes.push({
      across,
      x: (xs[0] + xs[1]) / 2,
      y: (ys[0] + ys[1]) / 2,
      width: shown[1] - shown[0],
      dashed: dashes || pen.dashes.length > 0,
      color: dashes ? pen.fill : pen.color,
    });
  });
  return strokes;
}
