import { newId } from '../../domain/ids';
import { listFields, type TemplateField } from '../../domain/letters/fields';
import {
  clashesIn,
  inUse,
  isRunningNumber,
  nextNumbering,
  numberingOf,
  numbersFrom,
  takingsOf,
  type Numbering,
} from '../../domain/letters/runningNumbers';
import type { Filling } from '../../domain/records/letter';
import type { Change } from '../change';
import type { Database } from '../database';
import { findRecords, parseRecord, type Sql } from '../records';

export async function takenNumbers({ sql }: { sql: Sql }) {
  const rows = await sql.selectFrom('numbers').select('data').where('deleted', '=', 0).execute();
  return rows.map(row => parseRecord('numbers', row));
}

function take(change: Change, field: string, from: Numbering, count: number, letterId?: string) {
  const takenAt = new Date(change.author.now()).toISOString();
  const last = from.first + count - 1;
  return change.save('numbers', { ...from, id: newId(), field, last, takenAt, letterId });
}

/** Takes a field's next numbers for good. */
export async function takeNumbers(change: Change, field: TemplateField, count: number) {
  const numbering = nextNumbering(await takenNumbers(change), field, '', change.author.now());
  if (count > 0) await take(change, field.name, numbering, count);
  return numbersFrom(numbering, count);
}

/** Takes the numbers that a letter was filled with, unless it has them already. */
export async function takeNumbersOf(change: Change, letterId: string, filling?: Filling) {
  if (!filling) return;
  for (const { name } of listFields(filling.source).filter(isRunningNumber)) {
    const value = filling.answers.find(answer => answer.name === name)?.value ?? '';
    const numbering = numberingOf(value, change.author.now());
    const takings = takingsOf(inUse(await takenNumbers(change)), name, value);
    if (numbering && !takings.some(taking => taking.letterId === letterId))
      await take(change, name, numbering, 1, letterId);
  }
}

/** The numbers that were taken twice, with the letters that still exist. */
export async function numberClashes(database: Database) {
  const clashes = clashesIn(await takenNumbers(database));
  const ids = clashes.flatMap(({ letterIds }) => letterIds);
  const letters = await findRecords(database.sql, 'letters', ids);
  return clashes.map(({ letterIds, ...clash }) => ({
    ...clash,
    letters: letterIds
      .flatMap(id => letters.get(id) ?? [])
      .flatMap(({ id, title, deleted }) => (deleted ? [] : { id, title })),
  }));
}

export const noteClash = (change: Change, id: string) =>
  change.update('numbers', id, { noted: true });
