import { plainText } from '../../../../domain/richText/richText';
import { readText } from '../../../text/readText';
import { classifyResume } from '../classifyResume';

/** Pasted text, written with the indent of the test around it. */
export const pasted = (text: string) => classifyResume(readText(text.replace(/^ {4,6}/gm, '')));

/** Each entry of a kind as "title | organisation | place | dates". */
export const brief = ({ entries }, kind: string) =>
  entries
    .filter(entry => entry.section.startsWith(kind))
    .map(({ title, fieldOfStudy, organisation, location, startDate = '', endDate = '', current }) =>
      [
        title,
        fieldOfStudy,
        organisation,
        location,
        (startDate || endDate) && `${startDate}–${current ? 'now' : endDate}`,
      ]
        .filter(Boolean)
        .join(' | '),
    );

export const descriptionsOf = ({ entries }, kind: string) =>
  entries
    .filter(entry => entry.section.startsWith(kind))
    .map(entry => plainText(entry.description));
