import { useMemo } from 'react';
import { commonValues, neededFields } from '../../../documents/letters/filledLetter';
import { letterDate } from '../../../documents/letters/letterDate';
import { letterDocument } from '../../../documents/letters/letterDocument';
import { calendarDay } from '../../../domain/dates/calendarDate';
import { fieldFiller, listFields } from '../../../domain/letters/fields';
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
  const fields = useMemo(() => listFields(template.body), [template]);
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
    return table ? recipientsOf(table, { fields, mapping, needed, dates: dates.names }) : [];
  }, [table, template, language, fields, mapping, dates]);

  const documentOf = useMemo(() => {
    const fill = fieldFiller(template.body);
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
