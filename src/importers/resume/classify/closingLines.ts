import { periodsIn } from './vocabulary/periods';
import { topicNamed } from './vocabulary/headings';
import { isCity } from './vocabulary/places';
import { lettersOf, plain } from './vocabulary/terms';

// Lines that close a résumé without a heading, and so stand under one that is not theirs.

export const saysOnRequest = (text: string) =>
  /request|anfrage|wunsch|peticion|solicit|demande|pedido|ご要望|ご希望|备索|可提供/.test(
    plain(text),
  );

const MOST_OFFER_WORDS = 7;

/** The first word of "References available on request". */
export function referencesOffered(text: string): string | undefined {
  const words = text.split(/[\s:]+/);
  const [first = ''] = words;
  const isOffer = words.length <= MOST_OFFER_WORDS && /s$|en$/i.test(first) && saysOnRequest(text);
  return isOffer && topicNamed(first)?.topic === 'reference' ? first : undefined;
}

/** "Köln, 12.01.2026", with nothing after it but the signature. */
export function isPlaceAndDay(text: string, after: readonly string[], name: string): boolean {
  const [, place, day = ''] = /^([^,\d\t]+), (?:den |le |a )?(\d.*)/.exec(text) ?? [];
  const [date] = periodsIn(day);
  const isSigned = after.every(line => lettersOf(line) === lettersOf(name));
  const isDay = date?.from === 0 && !date.range && date.start?.length === 'YYYY-MM-DD'.length;
  return !!place && isDay && isSigned && (after.length > 0 || isCity(place));
}
