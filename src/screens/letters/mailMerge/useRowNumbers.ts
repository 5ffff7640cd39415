import { useState } from 'react';
import { takeNumbers } from '../../../db/repositories/numbers';
import type { TemplateField } from '../../../domain/letters/fields';
import { rowValues, type Mapping } from '../../../domain/letters/mailMerge';
import type { Recipient } from '../../../domain/letters/recipients';
import { isRunningNumber, numbersFor } from '../../../domain/letters/runningNumbers';
import { useDatabase } from '../../../hooks/useDatabase';
import { useTakenNumbers } from '../../../redux/queries/letters';

type Numbers = [field: string, number: string][];

export type NumberedRow = Recipient & { numbers?: Numbers };

/**
 * Running numbers for the ticked rows. A letter that is exported again unchanged, as after
 * Cancel or in the other format, keeps the number that it has.
 */
export function useRowNumbers(fields: TemplateField[], mapping: Mapping, ticked: Recipient[]) {
  const database = useDatabase();
  const taken = useTakenNumbers().data ?? [];
  const [given, setGiven] = useState<ReadonlyMap<string, Numbers>>(new Map());
  const running = fields.filter(field => isRunningNumber(field) && !mapping.has(field.name));
  if (running.length === 0)
    return { rows: ticked as NumberedRow[], take: () => Promise.resolve<NumberedRow[]>(ticked) };

  const letters = ticked.map(({ key, cells }) =>
    JSON.stringify([key, ...rowValues(fields, mapping, cells).values()]),
  );
  const fresh = letters.filter(letter => !given.has(letter));
  const withFresh = (series: string[][]) =>
    new Map([
      ...given,
      ...fresh.map((letter, at): [string, Numbers] => [
        letter,
        running.map(({ name }, index) => [name, series[index]?.[at] ?? '']),
      ]),
    ]);
  const numbered = (all: typeof given): NumberedRow[] =>
    ticked.map((row, at) => ({ ...row, numbers: all.get(letters[at] ?? '') }));

  return {
    /** With the numbers that they would get. None is taken. */
    rows: numbered(withFresh(running.map(field => numbersFor(taken, field, fresh.length)))),
    async take() {
      const all = await database.write(async change => {
        const series: string[][] = [];
        for (const field of running) series.push(await takeNumbers(change, field, fresh.length));
        return withFresh(series);
      });
      setGiven(all);
      return numbered(all);
    },
  };
}
