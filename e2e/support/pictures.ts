/** The shares of a picture that are dark, and that are strongly red, green or blue. */
export const inkOf = (page, uri) =>
  page.evaluate(async source => {
    const image = Object.assign(new Image(), { src: source });
    await image.decode();
    const pen = new OffscreenCanvas(image.width, image.height).getContext('2d');
    pen.drawImage(image, 0, 0);
    const { data } = pen.getImageData(0, 0, image.width, image.height);
    const ink = { dark: 0, red: 0, green: 0, blue: 0 };
    for (let at = 0; at < data.length; at += 4) {
      const [red, green, blue] = data.slice(at, at + 3);
      const share = 4 / data.length;
      if (Math.max(red, green, blue) < 200) ink.dark += share;
      if (red > Math.max(green, blue) + 60) ink.red += share;
      if (green > Math.max(red, blue) + 60) ink.green += share;
      if (blue > Math.max(red, green) + 60) ink.blue += share;
    }
    return ink;
  }, uri);

/** A PNG `data:` URI of one colour. */
export const swatchOf = (page, fillStyle) =>
  page.evaluate(color => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 600, height: 800 });
    Object.assign(canvas.getContext('2d'), { fillStyle: color }).fillRect(0, 0, 600, 800);
    return canvas.toDataURL();
  }, fillStyle);
