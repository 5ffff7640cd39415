import fc from 'fast-check';
import { isSectionId, SECTION_KINDS, STANDARD_SECTIONS } from '../records/entry';
import { newSectionId, sectionsOf, withOrder, withoutSection, withSection } from './sections';

const ids = (resume, entries?) => sectionsOf(resume, entries).map(({ id }) => id);
const ALL = [...STANDARD_SECTIONS, 'award', 'skill.2', 'ownText.1'];
const shuffled = list => fc.shuffledSubarray(list, { minLength: list.length });

test('every standard section prints once, whatever order is stored', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...STANDARD_SECTIONS)), sectionOrder => {
      expect(ids({ sectionOrder }).sort()).toEqual([...STANDARD_SECTIONS].sort());
      expect(ids({ sectionOrder })[0]).toBe(sectionOrder[0] ?? 'experience');
    }),
  );
});

test('any order is read back, also once a section has gone', () => {
  fc.assert(
    fc.property(shuffled(ALL), order => {
      const resume = withOrder({}, order);
      expect(ids(resume)).toEqual(order);
      expect(ids(withoutSection(resume, 'award'))).toEqual(order.filter(id => id !== 'award'));
    }),
  );
});

test('a section that only entries name comes last, and one of a later release is kept but not listed', () => {
  const resume = { addedSections: { patent: { heading: 'Patents' } }, sectionOrder: ['hobby'] };
  expect(ids(resume, [{ section: 'ownList.x' }, { section: 'patent' }])).toEqual([
    ...STANDARD_SECTIONS,
    'ownList.x',
  ]);
  expect(withOrder(resume, ['award', 'skill'])).toMatchObject({
    ...resume,
    sectionOrder: ['skill', 'hobby'],
  });
  expect(withSection(resume, 'award', { hidden: true }).addedSections).toMatchObject(
    resume.addedSections,
  );
});

test('only the first section of a ready-made kind is named after it', () => {
  expect(SECTION_KINDS.filter(kind => newSectionId(kind, ['award']) === kind).join()).toBe(
    'volunteering,publication,course,reference,interest',
  );
  expect(isSectionId(newSectionId('ownText', []))).toBe(true);
});

test('a further section goes before the references that close a résumé, unless it was put after them', () => {
  const lastTwo = resume =>
    sectionsOf(resume, [{ section: 'volunteering' }])
      .slice(-2)
      .map(({ id }) => id);
  const reference = { position: 6 };
  expect(lastTwo({ addedSections: { reference } })).toEqual(['volunteering', 'reference']);
  expect(lastTwo({ addedSections: { reference, volunteering: { position: 7 } } })).toEqual([
    'reference',
    'volunteering',
  ]);
});
