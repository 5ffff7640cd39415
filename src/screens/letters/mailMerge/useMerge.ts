import { useMemo } from 'react';
import { letterDay } from '../../../documents/letters/answerTexts';
import { commonValues, letterFiller, neededFields } from '../../../documents/letters/filledLetter';
import { letterDate } from '../../../documents/letters/letterDate';
import { letterDocument } from '../../../documents/letters/letterDocument';
import { calendarDay } from '../../../domain/dates/calendarDate';
import { inputsOf } from '../../../domain/letters/fields/inputs';
import { kindOf } from '../../../domain/letters/fields/knownFields';
import {
  matchColumns,
  rowValues,
  type DateFields,
  type TableRow,
} from '../../../domain/letters/mailMerge';
import { withChosen } from '../../../domain/letters/mergeChoices';
import { recipientsOf } from '../../../domain/letters/recipients';
import { pageOf, type Template } from '../../../domain/records/letter';
import { useFillSources } from '../../../redux/queries/letters';
import { usePaper, useWriting } from '../writing';
import type { MergeChoices } from './useMergeChoices';
import { useTable } from './useTable';

/** What follows from a template and the user's choices: the table, its recipients and their letters. */
export function useMerge(template: Template, choices: MergeChoices) {
  const paper = usePaper(template);
  const { language } = useWriting(template);
  const sender = useFillSources({});
  const personal = sender.data?.resume?.personal;
  const fields = useMemo(() => inputsOf(template.body, language), [template, language]);
  const reading = useTable(fields, choices);
  const { table } = reading;

  const dates = useMemo<DateFields>(
    () => ({
      names: new Set(
        fields.filter(field => kindOf(field, language) === 'date').map(({ name }) => name),
      ),
      spell: day => letterDate(day, language, paper),
    }),
    [fields, language, paper],
  );

  const mapping = useMemo(() => {
    const headers = table?.header.cells ?? [];
    const texts = commonValues(
      fields,
      { today: calendarDay(Date.now()), language, personal },
      paper,
    );
    return withChosen(matchColumns(fields, headers, texts), choices.sources, fields, headers);
  }, [table, fields, language, personal, paper, choices.sources]);

  const recipients = useMemo(() => {
    const needed = new Set(neededFields(template.body, language).map(({ name }) => name));
    const deadlines = fields.filter(({ days }) => days !== undefined);
    const undated = (cells: string[]) => {
      const values = rowValues(fields, mapping, cells);
      return deadlines.filter(
        ({ name }) => !values.get(name) && !letterDay(fields, values, language),
      );
    };
    const merge = { fields, language, mapping, needed, dates: dates.names, undated };
    return table ? recipientsOf(table, merge) : [];
  }, [table, template, language, fields, mapping, dates]);

  const documentOf = useMemo(() => {
    const fill = letterFiller(template.body, { language, paper });
    return (rows: Pick<TableRow, 'cells'>[]) =>
      letterDocument({
        ...pageOf(template),
        title: template.name,
        language,
        paper,
        bodies: rows.map(({ cells }) => fill(rowValues(fields, mapping, cells, dates))),
      });
  }, [template, fields, mapping, dates, paper, language]);

  return {
    ready: !!(sender.data || sender.error),
    language,
    fields,
    reading,
    dates,
    mapping,
    recipients,
    ticked: recipients.filter(({ key }) => !choices.leftOut.has(key)),
    documentOf,
  };
}

export type Merge = ReturnType<typeof useMerge>;
