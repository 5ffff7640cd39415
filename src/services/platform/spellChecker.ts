import native from '../../../modules/spell-checker/src/NativeSpellChecker';
import type { Language } from '../../domain/language';
import { dictionaryLocale, type Misspelling } from '../../domain/richText/spelling';
import { deviceLocale } from './deviceLocale';

export interface SpellChecker {
  hasDictionary(language: Language): Promise<boolean>;
  check(language: Language, texts: string[]): Promise<Misspelling[][]>;
  suggest(language: Language, word: string): Promise<string[]>;
}

let queue: Promise<unknown> = Promise.resolve();

/** Android's service drops a request that overtakes another. */
function inTurn<Answer>(language: Language, ask: (locale: string) => Promise<Answer> | Answer) {
  const answer = queue.then(() => ask(dictionaryLocale(language, deviceLocale())));
  queue = answer.catch(() => undefined);
  return answer;
}

/** The device's spell service. Without one, the editor page's browser checks by itself. */
export const spellChecker: SpellChecker | undefined = {
  hasDictionary: language => inTurn(language, locale => native?.hasDictionary(locale) ?? false),
  check: (language, texts) => inTurn(language, locale => native?.check(locale, texts) ?? []),
  suggest: (language, word) => inTurn(language, locale => native?.suggest(locale, word) ?? []),
};
