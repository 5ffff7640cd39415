import { exportJsonResume } from '../../documents/jsonResume/exportJsonResume';
import { japaneseApplicant } from '../../documents/resume/testing/applicants';
import { german, records, textOf } from '../../documents/resume/testing/resumes';
import { reviewed, startReview } from '../resume/review/review';
import { importJsonResume } from './importJsonResume';

function throughFile([resume, entries]) {
  const imported = importJsonResume(JSON.parse(exportJsonResume(resume, entries, 'en')));
  expect(imported.leftovers).toEqual([]);
  const back = reviewed(startReview(imported, 'en'));
  return records(back.resume, back.entries);
}

test.each([
  ['履歴書', japaneseApplicant({ eraYears: true })],
  ['職務経歴書', japaneseApplicant({ format: 'shokumu' })],
  [
    'Lebenslauf',
    german({
      format: 'lebenslauf',
      withClosing: true,
      closingPlace: 'Ulm',
      statedDate: '2026-03-05',
    }),
  ],
])('a %s reads the same after its JSON Resume file is imported', (_, original) => {
  expect(textOf(throughFile(original))).toBe(textOf(original));
});

test('a motivation that the chosen format does not print stays out of the file', () => {
  const file = exportJsonResume(...japaneseApplicant({ format: 'standard' }), 'en');
  expect(file).not.toMatch(/志望|貴社|後輩/);
});
