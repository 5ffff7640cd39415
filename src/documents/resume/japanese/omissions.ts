import { dateParts } from '../../../domain/dates/calendarDate';
import { kindOf, type SectionId, type SectionKind } from '../../../domain/records/entry';
import type { Content } from '../../../domain/records/kinds';
import type { PersonalField } from '../../../domain/records/resume';
import { isFilled } from '../../../domain/resume/content';
import { RIREKISHO_ONLY } from '../../../domain/resume/format';
import { isInFormat, specOf, valueIn, type EntryField } from '../../../domain/resume/sectionTable';
import type { VisibleResume, VisibleSection } from '../visible';
import { defaultHeading } from '../wording';

type Entry = Content<'entries'>;
type FieldName = EntryField['name'];

/** Something entered and not hidden, for which the chosen format has no place. */
export type Omission =
  | { of: 'photo' }
  | { of: 'personal'; field: PersonalField }
  | { of: 'section'; id: SectionId }
  | { of: 'heading'; id: SectionId; heading: string }
  | { of: 'entry'; id: SectionId; entry: Entry }
  | { of: 'field'; id: SectionId; field: FieldName };

const PERSONAL_PLACES = {
  rirekisho: [
    'fullName',
    'nameReading',
    'birthDate',
    'email',
    'phone',
    'postcode',
    'region',
    'city',
    'street',
    'country',
    ...RIREKISHO_ONLY,
  ],
  shokumu: ['fullName', 'summary', 'website', 'links'],
} satisfies Record<string, PersonalField[]>;

const PERIOD = ['startDate', 'endDate', 'current'] as const;
const WORDINGS = ['joinedAs', 'leftAs'] as const;

/** The sections and fields that have a place in the 履歴書's grids. */
const GRID_PLACES: Partial<Record<SectionKind, FieldName[]>> = {
  experience: ['title', 'organisation', 'employmentType', ...PERIOD, ...WORDINGS],
  education: ['title', 'fieldOfStudy', 'organisation', 'endExpected', ...PERIOD, ...WORDINGS],
  certification: ['title', 'startDate'],
  language: ['title', 'test', 'score', 'startDate'],
};

/** A row needs a name, and a language counts as a qualification only with a test. */
export function isOnRirekisho({
  section,
  title,
  organisation,
  fieldOfStudy,
  test,
}: Entry): boolean {
  const kind = kindOf(section);
  if (kind === 'language') return isFilled(test);
  if (kind === 'certification') return isFilled(title);
  return kind in GRID_PLACES && isFilled([title, organisation, fieldOfStudy]);
}

/** Schooling is told by the 履歴書 that goes with a 職務経歴書. */
export const isOnShokumu = ({ section }: VisibleSection) => section !== 'education';

function fieldsLeftOut(
  id: SectionId,
  entries: Entry[],
  isLeftOut: (field: EntryField) => boolean,
): Omission[] {
  return specOf(id)
    .fields.filter(
      field => isLeftOut(field) && entries.some(entry => isFilled(valueIn(entry, field))),
    )
    .map(({ name }) => ({ of: 'field', id, field: name }));
}

function offTheGrid({ id, section, heading, entries }: VisibleSection): Omission[] {
  const placed = entries.filter(isOnRirekisho);
  if (placed.length === 0) return [{ of: 'section', id }];
  return [
    ...(heading === defaultHeading(section, 'ja') ? [] : [{ of: 'heading', id, heading } as const]),
    ...fieldsLeftOut(id, placed, ({ name }) => !GRID_PLACES[section]?.includes(name)),
    ...entries
      .filter(entry => !isOnRirekisho(entry))
      .map((entry): Omission => ({ of: 'entry', id, entry })),
  ];
}

export function omissionsOf({
  convention: { format },
  personal,
  photo,
  sections,
}: VisibleResume): Omission[] {
  const filled = (Object.keys(personal) as PersonalField[]).filter(field =>
    isFilled(personal[field]),
  );
  const details = (isLeftOut: (field: PersonalField) => boolean) =>
    filled.filter(isLeftOut).map((field): Omission => ({ of: 'personal', field }));
  const outside = (places: readonly PersonalField[]) => details(field => !places.includes(field));
  const ofOtherForms = ({ id, entries }: VisibleSection) =>
    fieldsLeftOut(id, entries, field => !isInFormat(field, format));
  switch (format) {
    case 'rirekisho':
      return [...sections.flatMap(offTheGrid), ...outside(PERSONAL_PLACES.rirekisho)];
    case 'shokumu':
      return [
        ...sections.flatMap((section): Omission[] =>
          isOnShokumu(section) ? ofOtherForms(section) : [{ of: 'section', id: section.id }],
        ),
        ...(photo ? [{ of: 'photo' } as const] : []),
        ...outside(PERSONAL_PLACES.shokumu),
      ];
    default:
      return [
        ...sections.flatMap(ofOtherForms),
        ...details(field => RIREKISHO_ONLY.some(name => name === field)),
      ];
  }
}

/** The entries that leave a 年 or 月 cell of the 履歴書 empty, or a school or job without an end. */
export function lackingDates({ convention, sections }: VisibleResume): Entry[] {
  if (convention.format !== 'rirekisho') return [];
  const lacksMonth = (date = '') => !dateParts(date)?.month;
  return sections
    .flatMap(({ entries }) => entries.filter(isOnRirekisho))
    .filter(
      ({ section, startDate, endDate, current }) =>
        lacksMonth(startDate) ||
        (['experience', 'education'].includes(kindOf(section)) && !current && lacksMonth(endDate)),
    );
}
