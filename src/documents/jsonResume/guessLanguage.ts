import { LANGUAGES, type Language } from '../../domain/language';
import { textsIn } from './source';

const SAMPLE_LENGTH = 20_000;

/** Short words that are common in one of the languages and rare in the others. */
const TELLING_WORDS: Partial<Record<Language, string>> = {
  en: 'the and of to for with in on at from by years experience',
  de: 'und der die das für mit von im zur zum bei einer eines eine auf jahre jahren muttersprache',
  es: 'y el los las del con una años experiencia desarrollo español inglés',
  fr: 'et le les des du pour avec une dans sur au aux ans expérience français anglais',
  pt: 'e da dos em com uma na ao anos experiência desenvolvimento português inglês',
};

/** The language that a file's text is clearly in, if any. */
export function guessLanguage(content: unknown): Language | undefined {
  const text = textsIn(content, SAMPLE_LENGTH)
    .filter(value => !/^(https?:|data:)|^\S+@\S+$/.test(value))
    .join(' ');
  const count = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  const words = text.toLowerCase().match(/[a-zß-ÿœ]+/g) ?? [];
  const [kana, han] = [count(/[ぁ-ゖァ-ヺ]/g), count(/[一-鿿]/g)];
  if (kana + han > words.length) return kana * 20 > han ? 'ja' : 'zh';
  const [best, second] = LANGUAGES.map(language => {
    const telling = new Set(TELLING_WORDS[language]?.split(' '));
    return { language, hits: words.filter(word => telling.has(word)).length };
  }).sort((a, b) => b.hits - a.hits);
  return best && best.hits >= Math.max(2, 1.5 * (second?.hits ?? 0)) ? best.language : undefined;
}
