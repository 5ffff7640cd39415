import { toBase64 } from '@exodus/bytes/base64.js';
import { readAsset } from '../../shared/readAsset';
import { remember } from '../remember';
import type { Face } from './catalog';
import { createSubsetter } from './subset';

const fontBytes = remember((name: string) => readAsset(`fonts/${name}.ttf`));
const subsetter = remember(async (path: string) => createSubsetter(await readAsset(path)));

async function subsetOf({ file }: Face, characters: Set<string>) {
  const [subset, font] = await Promise.all([
    subsetter('harfbuzz-subset.wasm'),
    fontBytes(file.name),
  ]);
  return subset(
    font,
    Array.from(characters, character => character.codePointAt(0) ?? 0),
  );
}

export const charactersOf = remember(
  async ({ file }: Face) =>
    new Set(new TextDecoder().decode(await readAsset(`fonts/${file.name}.txt`))),
);

const styleOf = (face: Face) => (face.italic ? 'italic' : 'normal');
const loaded = new Set<Face>();

export const loadedFaceCount = () => loaded.size;
export const isLoaded = (face: Face) => loaded.has(face);

/** Makes a whole face available to the page, so that typing never waits for a new subset. */
export const loadFace = remember(async (face: Face) => {
  // An unchanged file still has its ligatures, and would break lines elsewhere than the PDF does.
  const bytes = await (face.file.unchanged
    ? subsetOf(face, await charactersOf(face))
    : fontBytes(face.file.name));
  const font = new FontFace(face.family, bytes, {
    weight: String(face.weight),
    style: styleOf(face),
  });
  document.fonts.add(await font.load());
  loaded.add(face);
});

const lastRules = new Map<Face, { characters: string; rule: string }>();

/** A rule that holds the face with just these characters. Fewer keep look-alikes out of the PDF's text. */
export async function inlinedFace(face: Face, used: Set<string>): Promise<string> {
  const characters = [...used].sort().join('');
  const last = lastRules.get(face);
  if (last?.characters === characters) return last.rule;
  const bytes = await subsetOf(face, used);
  const rule =
    `@font-face{font-family:"${face.family}";font-weight:${face.weight};font-style:${styleOf(face)};` +
    `src:url(data:font/ttf;base64,${toBase64(bytes)})}`;
  lastRules.set(face, { characters, rule });
  return rule;
}
