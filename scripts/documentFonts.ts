import { createHash } from 'node:crypto';
import {
  cpSync,
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { FAMILIES, type FontFile } from '../webview/paginator/fonts/catalog';
import { createSubsetter } from '../webview/paginator/fonts/subset';

const CACHE = 'build/document-fonts';
const RECIPE = ['scripts/documentFonts.ts', 'webview/paginator/fonts/subset.ts'];

// The shipped fonts substitute no glyphs, so a script that needs this is left to the device's fonts.
const SHAPED = /[\p{Script_Extensions=Devanagari}\p{Script=Hangul}]/u;
const SHARED = /\p{Script_Extensions=Latin}/u;
const IDEOGRAPH = /\p{Ideographic}/u;

/** Every two-byte character of a national encoding. */
function repertoire(encoding: string): Set<string> {
  const first = encoding === 'gb2312' ? 0xa1 : 0x40;
  const pairs: number[] = [];
  for (let lead = Math.max(first, 0x81); lead < 0xff; lead++) {
    for (let trail = first; trail < 0xff; trail++) pairs.push(lead, trail, 0x0a);
  }
  return new Set(new TextDecoder(encoding).decode(Uint8Array.from(pairs)));
}

async function writeFonts(files: FontFile[], folder: string) {
  const harfbuzz = await import('harfbuzzjs');
  const subset = await createSubsetter(
    readFileSync('node_modules/harfbuzzjs/dist/harfbuzz-subset.wasm'),
  );
  for (const { name, source, encoding, unchanged } of files) {
    const font = readFileSync(`node_modules/${source}`);
    const common = encoding ? repertoire(encoding) : undefined;
    const kept = [...new harfbuzz.Face(new harfbuzz.Blob(font)).collectUnicodes()].filter(code => {
      const character = String.fromCodePoint(code);
      if (SHAPED.test(character)) return SHARED.test(character);
      return !common || !IDEOGRAPH.test(character) || common.has(character);
    });
    writeFileSync(`${folder}/${name}.ttf`, unchanged ? font : subset(font, kept));
    writeFileSync(`${folder}/${name}.txt`, kept.map(code => String.fromCodePoint(code)).join(''));
  }
}

/** Writes the fonts that documents print in, without hinting and unused glyphs, each with a list of its characters. */
export async function buildDocumentFonts(pageFolder: string): Promise<void> {
  const all = FAMILIES.flatMap(({ faces }) => faces.map(({ file }) => file));
  const files = [...new Map(all.map(file => [file.name, file])).values()];
  const inputs = [
    RECIPE.map(path => readFileSync(path, 'utf8')),
    files.map(file => [file, statSync(`node_modules/${file.source}`).size]),
  ];
  const cached = `${CACHE}/${createHash('sha256').update(JSON.stringify(inputs)).digest('hex')}`;
  if (!existsSync(cached)) {
    rmSync(CACHE, { recursive: true, force: true });
    mkdirSync(`${CACHE}/partial`, { recursive: true });
    await writeFonts(files, `${CACHE}/partial`);
    renameSync(`${CACHE}/partial`, cached);
  }
  cpSync(cached, `${pageFolder}/fonts`, { recursive: true });
}
