import { LANGUAGES, type Language } from './language';

/** Frequent words of letters, invoices and résumés that the other supported languages lack. */
const TELLING_WORDS: Partial<Record<Language, string>> = {
  en: `the and of to with your you for is are this that we have from our at by
    dear sincerely invoice please thank years experience`,
  de: `der die und ich sie mit für von ist nicht den zu ihre wir auf eine bei im zur zum einer eines
    sehr geehrte grüßen rechnung jahre jahren muttersprache`,
  es: `el los las y del con una su usted muy al
    estimado estimada atentamente gracias factura fecha años experiencia desarrollo español inglés`,
  fr: `le les des et du je vous votre pour une dans nous au aux avec sur à
    madame monsieur facture ans expérience français anglais`,
  pt: `os não com uma em ao seu sua você é dos pelo na
    prezado prezada atenciosamente obrigado fatura anos experiência desenvolvimento português inglês`,
};

/** Character forms and words that tell Japanese without kana from Chinese. */
const JAPANESE =
  /[々〆円込働営経発歴験駅県様実広関総検続権価択沢浜辺桜斎栄気鉄転薬図売読済産団伝険対専応拡労単変処]|会社|学部|卒業|担当|東京|大阪|京都|[太一次二三]郎/g;
const CHINESE = /[们这说负责经验项开发业务计师东华张刘陈软术设统语专电员]|公司|本科|北京|上海/g;

const count = (text: string, pattern: RegExp) => text.match(pattern)?.length ?? 0;

/** The language of a text, where the text leaves little doubt. */
export function detectLanguage(text: string): Language | undefined {
  const kana = count(text, /[ぁ-ゖァ-ヺ]/g);
  const han = count(text, /[\u4E00-\u9FFF]/g);
  const words = text.toLowerCase().match(/[a-zà-ÿß]+(?:[.@][a-z]+)*/g) ?? [];
  if (kana + han > words.length)
    return kana > han * 0.05 || count(text, JAPANESE) > count(text, CHINESE) ? 'ja' : 'zh';
  const [best, second] = LANGUAGES.map(language => {
    const telling = new Set(TELLING_WORDS[language]?.split(/\s+/));
    const found = words.filter(word => telling.has(word));
    return { language, hits: found.length, kinds: new Set(found).size };
  }).sort((a, b) => b.hits - a.hits);
  if (!best || best.kinds < 3 || best.hits < words.length * 0.03) return undefined;
  return best.hits >= (second?.hits ?? 0) * 2 ? best.language : undefined;
}
