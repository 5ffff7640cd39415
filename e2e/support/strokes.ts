const times = ([a, b, c, d, e, f], [g, h, i, j, k, l]) => [
  a * g + c * h,
  b * g + d * h,
  a * i + c * j,
  b * i + d * j,
  a * k + c * l + e,
  b * k + d * l + f,
];

/** The straight lines on a page of `readPdf`, with their middles in points from its top left corner. */
export function strokesOf({ operators, height }, OPS) {
  const saved = [];
  const strokes = [];
  let pen = { matrix: [1, 0, 0, 1, 0, 0], width: 1, dashes: [], color: '#000000' };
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
    if (code !== OPS.constructPath || !args[2]) return;
    const [x1, y1, x2, y2] = args[2];
    const [a, , , d, e, f] = pen.matrix;
    const across = x2 - x1 > y2 - y1;
    const thickness = across ? y2 - y1 : x2 - x1;
    // Chromium writes a dashed line as one filled path that holds a rectangle for each dash.
    const dashes = args[0] === OPS.fill && args[1][0].length > 20 && thickness < 10;
    if (args[0] !== OPS.stroke && !dashes) return;
    strokes.push({
      across,
      x: (a * (x1 + x2)) / 2 + e,
      y: height - ((d * (y1 + y2)) / 2 + f),
      width: (dashes ? thickness : pen.width) * Math.abs(across ? d : a),
      dashed: dashes || pen.dashes.length > 0,
      color: dashes ? pen.fill : pen.color,
    });
  });
  return strokes;
}
