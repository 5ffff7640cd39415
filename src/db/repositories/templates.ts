import { sql as raw } from 'kysely';
import { placeholderNames, withFieldNodes } from '../../domain/fields';
import { newId } from '../../domain/ids';
import { contentOf, type Content } from '../../domain/records/kinds';
import type { RichText } from '../../domain/richText';
import { fold } from '../../domain/text';
import type { Database } from '../database';
import { findLive } from '../records';

export type NewTemplate = Omit<Content<'templates'>, 'id' | 'placeholders' | 'category'> & {
  category?: string;
};

/** A template's body together with the placeholder list that must go with it. */
export function templateBody(body: RichText): Pick<Content<'templates'>, 'body' | 'placeholders'> {
  return { body, placeholders: placeholderNames(body) };
}

/** Stores a new template and gives its id. */
export async function createTemplate(database: Database, template: NewTemplate): Promise<string> {
  const id = newId();
  const { category = 'Other', body } = template;
  await database.write(change =>
    change.save('templates', { ...template, ...templateBody(withFieldNodes(body)), category, id }),
  );
  return id;
}

export async function duplicateTemplate(database: Database, id: string, name: string) {
  const original = await findLive(database.sql, 'templates', id);
  if (!original) return undefined;
  const { favourite, defaultSince, conflictOf, ...content } = contentOf<'templates'>(original);
  return createTemplate(database, { ...content, name });
}

export interface TemplateFilter {
  search?: string;
  /** Stored category texts, any of which matches. */
  categories?: string[];
  favourites?: boolean;
  sort?: 'name' | 'date';
  limit?: number;
}

export type TemplateSummary = Awaited<ReturnType<typeof listTemplates>>[number];

/** Reads no bodies. */
export async function listTemplates({ sql }: Database, filter: TemplateFilter | void) {
  const { search = '', categories, favourites, sort = 'date', limit } = filter ?? {};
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
  for (const word of fold(search).split(/\s+/).filter(Boolean))
    query = query.where(raw<boolean>`instr(search, ${word}) > 0`);
  if (categories) query = query.where('category', 'in', categories);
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
