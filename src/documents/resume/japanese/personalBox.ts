import type { Personal } from '../../../domain/records/resume';
import { clean, joined } from '../../../domain/text';
import type { Convention } from '../conventions';
import { line, type FormCell, type FormRow, type FormTable } from './formBlocks';
import { ageOn, spelledDate } from './years';

const OPEN = { top: 'none', left: 'none', bottom: 'none', right: 'none' } as const;

/** The label tells the reader which syllabary to expect. */
const readingLabel = (reading = '') =>
  /[ァ-ヶ]/.test(reading) && !/[ぁ-ゖ]/.test(reading) ? 'フリガナ' : 'ふりがな';

/** Japanese addresses run from the largest part to the smallest, without spaces. */
function addressOf({ country, region, city, street }: Partial<Personal>): string {
  const parts = [country, clean(region) === clean(city) ? '' : region, city, street];
  return parts
    .map(part => clean(part))
    .filter(Boolean)
    .reduce(
      (address, part) => (/[\x21-\u04ff]$/.test(address) ? `${address} ${part}` : address + part),
      '',
    );
}

const postcodeOf = (postcode?: string) =>
  `〒${clean(postcode)
    .replace(/^〒\s*/, '')
    .replace(/^(\d{3})(\d{4})$/, '$1-$2')}`;

/** A label and its value in one box. */
function labelled(label: string, value: FormCell, edges?: FormCell['edges']): FormCell[] {
  return [
    { texts: line(label, 'label'), top: !edges?.bottom, edges: { ...edges, right: 'none' } },
    { ...value, edges: { ...edges, left: 'none' } },
  ];
}

const reading = (text: string | undefined) =>
  labelled(readingLabel(text), { texts: line(text, 'small'), span: 2 }, { bottom: 'dotted' });

const underReading = (label: string, texts: FormCell['texts']) =>
  labelled(label, { texts, span: 2 }, { top: 'dotted' });

function addressRows(
  label: string,
  texts: FormCell['texts'],
  said?: string,
  phone?: string,
): FormRow[] {
  const beside = { texts: [...line('電話', 'label'), ...line(phone)], rowSpan: 2, top: true };
  return [
    { height: 24, cells: [...reading(said), beside] },
    { height: 56, cells: underReading(label, texts) },
  ];
}

/** The head of a 履歴書: title, date, photo, name, birth, gender and the two addresses. */
export function personalBox(
  personal: Partial<Personal>,
  photo: string | undefined,
  { day, eraYears }: Convention,
): FormTable {
  const { birthDate, contactAddress, contactPhone } = personal;
  const age = ageOn(day, birthDate);
  const born =
    birthDate &&
    `${spelledDate(birthDate, eraYears)}生${age === undefined ? '' : `（満${age}歳）`}`;
  const address = addressOf(personal);
  const sameAddress =
    address && !joined([contactAddress, contactPhone, personal.contactAddressReading], '');
  return {
    kind: 'table',
    widths: [68, 312, 146, 160],
    rows: [
      {
        height: 46,
        cells: [
          { texts: line('履歴書', 'title'), span: 2, edges: OPEN },
          {
            texts: line(`${spelledDate(day, eraYears)}現在`, 'label', { align: 'right' }),
            edges: OPEN,
          },
          { texts: [], photo, frame: !photo, rowSpan: 4, edges: OPEN },
        ],
      },
      { height: 24, cells: reading(personal.nameReading) },
      { height: 66, cells: underReading('氏名', line(personal.fullName, 'name')) },
      {
        height: 42,
        cells: [
          ...labelled('生年月日', { texts: line(born) }),
          {
            texts: [
              ...line('※性別', 'label'),
              ...line(personal.gender, 'text', { align: 'center' }),
            ],
            top: true,
          },
        ],
      },
      ...addressRows(
        '現住所',
        [...line(postcodeOf(personal.postcode), 'small'), ...line(address)],
        personal.addressReading,
        personal.phone,
      ),
      // The model has no box for it, yet every recruiter looks for one.
      { height: 28, cells: labelled('E-mail', { texts: line(personal.email), span: 3 }) },
      ...addressRows(
        '連絡先',
        [
          ...line('（現住所以外に連絡を希望する場合のみ記入）', 'label', { align: 'right' }),
          ...line(sameAddress ? '同上' : contactAddress),
        ],
        personal.contactAddressReading,
        contactPhone,
      ),
    ],
  };
}
