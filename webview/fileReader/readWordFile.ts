import type { WordReading } from '../../src/bridge/contracts/fileReaderContract';
import type { Language } from '../../src/domain/language';
import { UserError } from '../../src/domain/userError';
import { likelyLogo } from '../../src/importers/letter/letterhead';
import { wordDraft } from '../../src/importers/letter/wordDraft';
import { readWord, type WordFile } from '../../src/importers/word/readWord';
import { logoOf } from './photo';

async function logoIn({ headPictures, archive }: WordFile) {
  const picture = likelyLogo(headPictures);
  const bytes = picture && archive.read(picture.path);
  return bytes && logoOf(new Blob([bytes.slice()]));
}

export async function readWordFile(bytes: Uint8Array, language: Language): Promise<WordReading> {
  try {
    const file = readWord(bytes);
    // A picture that cannot be unpacked must not cost the text.
    return { draft: wordDraft(file, language), logo: await logoIn(file).catch(() => undefined) };
  } catch (error) {
    if (error instanceof UserError) return { refusal: { key: error.key, values: error.values } };
    throw error;
  }
}
