import { sql as raw } from 'kysely';
import { placeholderNames, withFieldNodes } from '../../domain/letters/fields';
import { newId } from '../../domain/ids';
import { type Content } from '../../domain/records/kinds';
import type { LetterLayout } from '../../domain/records/letter';
import { searchWords } from '../../domain/records/searchText';
import type { RichNode } from '../../domain/richText/richText';
import { categoryChoices, sameCategory } from '../../domain/letters/templateCategory';
import { SKETCH_BLOCKS, sketchOf } from '../../domain/letters/templateSketch';
import type { Database } from '../database';
import { draftedIds, loadEdit } from '../drafts';
import { batches, type Sql } from '../records';

export type NewTemplate = Omit<Content<'templates'>, 'id' | 'placeholders' | 'category'> & {
  category?: string;
};

/** A template as it is first shown or stored. */
export function newTemplate({ category = 'Other', ...template }: NewTemplate) {
  const body = withFieldNodes(template.body);
  return { ...template, body, placeholders: placeholderNames(body), category };
}

/** Stores a new template and gives its id. */
export async function createTemplate(database: Database, template: NewTemplate): Promise<string> {
  const id = newId();
  await database.write(change => change.save('templates', { ...newTemplate(template), id }));
  return id;
}

export async function duplicateTemplate(database: Database, id: string, name: string) {
  const original = await loadEdit(database.sql, 'templates', id);
  if (!original) return undefined;
  const { favourite, defaultSince, conflictOf, ...content } = original.value;
  return createTemplate(database, { ...content, name });
}

export interface TemplateFilter {
  search?: string;
  category?: string;
  favourites?: boolean;
  sort?: 'name' | 'date';
  limit?: number;
}

async function storedCategories(sql: Sql): Promise<string[]> {
  const rows = await sql
    .selectFrom('templates')
    .select('category')
    .distinct()
    .where('deleted', '=', 0)
    .execute();
  return rows.map(row => row.category);
}

/** The standard categories and the user's own, those in use as they are spelled, and whether there is any template. */
export async function templateCategories({ sql }: Database) {
  const stored = await storedCategories(sql);
  return { choices: categoryChoices(stored), stored, any: stored.length > 0 };
}

export type TemplateSummary = Awaited<ReturnType<typeof listTemplates>>[number];

/** Reads no bodies. */
export async function listTemplates({ sql }: Database, filter: TemplateFilter | void) {
  const { search = '', category, favourites, sort = 'date', limit } = filter ?? {};
  let query = sql
    .selectFrom('templates')
    .select([
      'id',
      'name',
      'category',
      'placeholderCount',
      'favourite',
      'conflictField',
      'updatedAt',
    ])
    .where('deleted', '=', 0);
  for (const word of searchWords(search))
    query = query.where(raw<boolean>`instr(search, ${word}) > 0`);
  if (category !== undefined) {
    const spellings = (await storedCategories(sql)).filter(text => sameCategory(text, category));
    query = query.where('category', 'in', spellings);
  }
  if (favourites) query = query.where('favourite', '=', 1);
  // The search text starts with the folded name, so it sorts without regard to case or accents.
  query =
    sort === 'name'
      ? query.orderBy(raw`substr(search, 1, instr(search, char(10)) - 1)`)
      : query.orderBy('updatedAt', 'desc');
  return query
    .orderBy('id')
    .limit(limit ?? -1)
    .execute();
}

const OPENING = raw.join(
  Array.from({ length: SKETCH_BLOCKS }, (_, index) => raw.lit(`$.body.content[${index}]`)),
);

export type TemplateCardData = Awaited<ReturnType<typeof templateCards>>[number];

/** The list with a sketch of each first page, which is made from the start of the body alone. */
export async function templateCards(database: Database, filter: TemplateFilter) {
  const templates = await listTemplates(database, filter);
  const defaultId = await defaultCoverLetterId(database);
  const unfinished = await draftedIds(database.sql, 'templates');
  const openings = new Map<string, string>();
  for (const batch of batches(templates.map(({ id }) => id))) {
    const rows = await database.sql
      .selectFrom('templates')
      .select(['id', raw<string>`json_extract(data, '$.layout', ${OPENING})`.as('opening')])
      .where('id', 'in', batch)
      .execute();
    for (const { id, opening } of rows) openings.set(id, opening);
  }
  return templates.map(template => {
    const [layout, ...blocks] = JSON.parse(openings.get(template.id) ?? '[]') as [
      LetterLayout | null,
      ...(RichNode | null)[],
    ];
    const sketch = sketchOf(
      blocks.filter(block => block !== null),
      layout ?? 'plain',
    );
    return {
      ...template,
      sketch,
      isDefault: template.id === defaultId,
      unfinished: unfinished.has(template.id),
    };
  });
}

export async function defaultCoverLetterId({ sql }: Database): Promise<string | undefined> {
  const row = await sql
    .selectFrom('templates')
    .select('id')
    .where('deleted', '=', 0)
    .where('defaultSince', 'is not', null)
    .orderBy('defaultSince', 'desc')
    .orderBy('id')
    .executeTakeFirst();
  return row?.id;
}

export function setFavourite(database: Database, id: string, favourite: boolean): Promise<void> {
  return database.write(change =>
    change.update('templates', id, { favourite: favourite || undefined }),
  );
}

/** Makes one template the default cover letter, or none. */
export function setDefaultCoverLetter(database: Database, id: string | undefined): Promise<void> {
  return database.write(async change => {
    const earlier = await change.sql
      .selectFrom('templates')
      .select('id')
      .where('defaultSince', 'is not', null)
      .execute();
    for (const row of earlier)
      await change.update('templates', row.id, { defaultSince: undefined });
    const defaultSince = new Date(change.author.now()).toISOString();
    if (id) await change.update('templates', id, { defaultSince });
  });
}
