import type { Language } from '../language';

/** Frequent words of letters and invoices that the other supported languages lack. */
const TELLING_WORDS: [Language, string][] = [
  [
    'en',
    'the and of to with your you for is are this that we have from our dear sincerely invoice please thank',
  ],
  [
    'de',
    'der die und ich sie mit für von ist nicht den zu ihre wir auf eine sehr geehrte grüßen rechnung bei',
  ],
  [
    'es',
    'el los las y del con una su usted muy estimado estimada atentamente gracias factura fecha al',
  ],
  ['fr', 'le les et du je vous votre pour une dans nous au avec madame monsieur facture sur à'],
  [
    'pt',
    'os não com uma em ao seu sua você é prezado prezada atenciosamente obrigado fatura dos pelo na',
  ],
];

const count = (text: string, pattern: RegExp) => text.match(pattern)?.length ?? 0;

/** The language of a text, where the text leaves little doubt. */
export function detectLanguage(text: string): Language | undefined {
  const kana = count(text, /[ぁ-ゖァ-ヺ]/g);
  const han = count(text, /[\u4E00-\u9FFF]/g);
  const words = text.toLowerCase().match(/[a-zà-ÿß]+(?:[.@][a-z]+)*/g) ?? [];
  if (kana + han > words.length) return kana > han * 0.05 ? 'ja' : 'zh';
  const [best, second] = TELLING_WORDS.map(([language, list]) => {
    const telling = new Set(list.split(' '));
    const found = words.filter(word => telling.has(word));
    return { language, hits: found.length, kinds: new Set(found).size };
  }).sort((a, b) => b.hits - a.hits);
  if (!best || best.kinds < 3 || best.hits < words.length * 0.03) return undefined;
  return best.hits >= (second?.hits ?? 0) * 2 ? best.language : undefined;
}
