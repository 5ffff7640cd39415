import { toBase64 } from '@exodus/bytes/base64.js';
import { delay } from 'es-toolkit/promise';
import type { Size } from '../../../src/documents/paperSize';
import { inlinedFace } from '../fonts/files';
import type { Typeset } from '../Stage';

const QUALITY = 0.82;
const NOT_XML = /[^\t\n\r -\ufffd]/g;
/** WebKit calls an SVG loaded before the fonts and images inside it are, and starts on some only when it is drawn. */
const SETTLING = { pause: 60, tries: 8 };

async function svgOf({ pages: [page], css, fonts }: Typeset, language: string, box: Size) {
  const faces = await Promise.all([...fonts.faces].map(([face, used]) => inlinedFace(face, used)));
  const sheet = Object.assign(document.createElement('div'), { lang: language });
  const style = Object.assign(document.createElement('style'), {
    textContent: faces.join('') + css,
  });
  sheet.append(style, page?.cloneNode(true) ?? '');
  const content = new XMLSerializer().serializeToString(sheet).replace(NOT_XML, '');
  const size = `width="${box.width}" height="${box.height}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}><foreignObject ${size}>${content}</foreignObject></svg>`;
  return `data:image/svg+xml;base64,${toBase64(new TextEncoder().encode(svg))}`;
}

/** The first page as a JPEG `data:` URI, `width` pixels wide. */
export async function pictureOf(
  typeset: Typeset,
  language: string,
  box: Size,
  width: number,
): Promise<string> {
  const image = new Image();
  image.src = await svgOf(typeset, language, box);
  await image.decode();
  const height = Math.round((width * box.height) / box.width);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('No memory for a picture');
  const draw = () => {
    pen.fillStyle = '#fff';
    pen.fillRect(0, 0, width, height);
    pen.drawImage(image, 0, 0, width, height);
    return canvas.toDataURL('image/jpeg', QUALITY);
  };
  let picture = draw();
  for (let tries = 0, before = ''; picture !== before && tries < SETTLING.tries; tries++) {
    await delay(SETTLING.pause);
    [before, picture] = [picture, draw()];
  }
  return picture;
}
