import type { SectionKind } from '../../../domain/records/entry';
import type { VisibleResume } from '../visible';
import type { Form } from './formBlocks';
import { historyRows, licenceRows } from './history';
import { isOnRirekisho } from './omissions';
import { personalBox } from './personalBox';
import { ruledSheets } from './sheets';

/** The 履歴書, after the model that the labour ministry published in April 2021. */
export function rirekisho({ personal, photo, sections, convention }: VisibleResume): Form {
  const { day, eraYears, neverEmployed, motivation, requests } = convention;
  const entriesOf = (kind: SectionKind) =>
    sections.flatMap(({ section, entries }) =>
      section === kind ? entries.filter(isOnRirekisho) : [],
    );
  const history = historyRows(entriesOf('education'), entriesOf('experience'), day, neverEmployed);
  const licences = licenceRows(entriesOf('certification'), entriesOf('language'), day);
  const sheets = ruledSheets({ history, licences, motivation, requests }, eraYears);
  return {
    margins: { top: 48, right: 54, bottom: 36, left: 54 },
    photo,
    numbered: sheets.filter(({ kind }) => kind === 'sheetEnd').length > 1,
    blocks: [personalBox(personal, photo, convention), ...sheets],
  };
}
