import { partition } from 'es-toolkit/array';
import { mapValues, omit, pickBy } from 'es-toolkit/object';
import { newId } from '../ids';
import {
  isSectionId,
  isStandard,
  kindOf,
  OWN_KINDS,
  STANDARD_SECTIONS,
  type SectionId,
  type SectionKind,
} from '../records/entry';
import { isOneOf } from '../records/laterValues';
import type { AddedSection, Resume } from '../records/resume';

/** The fields in which a résumé describes its sections. */
export type SectionFields = Pick<
  Resume,
  'sectionOrder' | 'hiddenSections' | 'headings' | 'addedSections' | 'newPageSections'
>;

export interface Section {
  id: SectionId;
  kind: SectionKind;
  /** The printed heading, where the user has chosen one. */
  heading?: string;
  hidden: boolean;
  /** References print one sentence in place of their entries. */
  onRequest: boolean;
  newPage: boolean;
}

function settingsOf(resume: SectionFields, id: SectionId): AddedSection {
  return isStandard(id)
    ? { heading: resume.headings?.[id], hidden: resume.hiddenSections?.includes(id) }
    : (resume.addedSections?.[id] ?? {});
}

export function sectionOf(resume: SectionFields, id: SectionId): Section {
  const { heading, hidden = false, onRequest = false } = settingsOf(resume, id);
  const newPage = !!resume.newPageSections?.includes(id);
  return { id, kind: kindOf(id), heading, hidden, onRequest, newPage };
}

/** The order with one more section at its end, or before the references that close it. */
export function appended(order: readonly SectionId[], id: SectionId): SectionId[] {
  const last = order[order.length - 1];
  return last === 'reference' ? [...order.slice(0, -1), id, last] : [...order, id];
}

/**
 * Every section in printed order, hidden and empty ones included. One that only entries name comes
 * last: the version of the résumé that added it may have lost a conflict, or not have arrived yet.
 */
export function sectionsOf(
  resume: SectionFields,
  entries: readonly { section: string }[] = [],
): Section[] {
  const { sectionOrder = [], addedSections = {} } = resume;
  const order: SectionId[] = [...new Set([...sectionOrder, ...STANDARD_SECTIONS])].filter(
    isStandard,
  );
  const named = new Set([...Object.keys(addedSections), ...entries.map(({ section }) => section)]);
  const added = [...named].filter(isSectionId).filter(id => !isStandard(id));
  const [placed, unplaced] = partition(added, id => addedSections[id]?.position !== undefined);
  const positionOf = (id: SectionId) => addedSections[id]?.position ?? 0;
  for (const id of placed.sort((a, b) => positionOf(a) - positionOf(b)))
    order.splice(positionOf(id), 0, id);
  return unplaced.reduce(appended, order).map(id => sectionOf(resume, id));
}

/** The first section of a kind is named after it, so that two devices that both add Awards add the same. */
export function newSectionId(kind: SectionKind, taken: readonly SectionId[]): SectionId {
  const isFirst = !isStandard(kind) && !isOneOf(OWN_KINDS, kind) && !taken.includes(kind);
  return isFirst ? kind : `${kind}.${newId().slice(-8)}`;
}

/** The summary has a heading too, though it is no section. */
type Headed = SectionId | 'summary';

export const headingOf = (resume: SectionFields, id: Headed) =>
  id === 'summary' ? resume.headings?.summary : settingsOf(resume, id).heading;

export function withHeading(
  resume: SectionFields,
  id: Headed,
  heading: string | undefined,
): SectionFields {
  if (id !== 'summary' && !isStandard(id)) return withSection(resume, id, { heading });
  return { headings: { ...omit(resume.headings ?? {}, [id]), ...(heading && { [id]: heading }) } };
}

/** The fields that change a section's settings. A section that the résumé lacks is added. */
export function withSection(
  resume: SectionFields,
  id: SectionId,
  changes: AddedSection,
): SectionFields {
  if (!isStandard(id)) {
    const settings = pickBy(
      { ...settingsOf(resume, id), ...changes },
      value => !!value || value === 0,
    );
    return { addedSections: { ...resume.addedSections, [id]: settings } };
  }
  const others = resume.hiddenSections?.filter(other => other !== id) ?? [];
  return {
    ...('heading' in changes && withHeading(resume, id, changes.heading)),
    ...('hidden' in changes && { hiddenSections: changes.hidden ? [...others, id] : others }),
  };
}

/** The fields that print the sections in this order. What a later release added to either field stays. */
export function withOrder(resume: SectionFields, order: readonly SectionId[]): SectionFields {
  const later = resume.sectionOrder?.filter(id => !isStandard(id)) ?? [];
  const added = order.flatMap((id, position) =>
    isStandard(id) ? [] : [[id, { ...resume.addedSections?.[id], position }] as const],
  );
  return {
    sectionOrder: [...order.filter(isStandard), ...later],
    ...(added.length > 0 && {
      addedSections: { ...resume.addedSections, ...Object.fromEntries(added) },
    }),
  };
}

/** The fields without an added section, the others keeping their order. */
export function withoutSection(resume: SectionFields, id: SectionId): SectionFields {
  const rest = { ...resume, addedSections: omit(resume.addedSections ?? {}, [id]) };
  const order = sectionsOf(resume).flatMap(section => (section.id === id ? [] : [section.id]));
  return { addedSections: rest.addedSections, ...withOrder(rest, order) };
}

export const withEverySectionShown = ({ addedSections }: SectionFields): SectionFields => ({
  hiddenSections: undefined,
  addedSections: addedSections && mapValues(addedSections, section => omit(section, ['hidden'])),
});
