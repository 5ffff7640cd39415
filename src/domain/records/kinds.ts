import type { z } from 'zod';
import {
  applicationSchema,
  statusEventSchema,
  type Application,
  type StatusEvent,
} from './application';
import type { Stamp } from './common';
import { entrySchema, type Entry } from './entry';
import { letterSchema, templateSchema, type Letter, type Template } from './letter';
import { resumeSchema, type Resume } from './resume';

export interface Records {
  resumes: Resume;
  entries: Entry;
  applications: Application;
  statusEvents: StatusEvent;
  letters: Letter;
  templates: Template;
}

/** Parents come before their children. */
export const KINDS = [
  'resumes',
  'entries',
  'applications',
  'statusEvents',
  'letters',
  'templates',
] as const;
export type Kind = (typeof KINDS)[number];

export const SCHEMAS: { [K in Kind]: z.ZodType<Records[K]> } = {
  resumes: resumeSchema,
  entries: entrySchema,
  applications: applicationSchema,
  statusEvents: statusEventSchema,
  letters: letterSchema,
  templates: templateSchema,
};

/** A record as the user sees it, without the stamps that a write adds. */
export type Content<K extends Kind> = Omit<Records[K], Exclude<keyof Stamp, 'id'>> & { id: string };

export type Tagged = { [K in Kind]: { kind: K; record: Records[K] } }[Kind];

/** The fields that name a stored image. */
export const IMAGE_FIELDS: Record<Kind, readonly string[]> = {
  resumes: ['photoUri'],
  entries: [],
  applications: [],
  statusEvents: [],
  letters: ['logoUri', 'signatureUri'],
  templates: ['logoUri', 'signatureUri'],
};

export function contentOf<K extends Kind>(record: Records[K] | Content<K>): Content<K> {
  const {
    updatedAt: _updatedAt,
    deleted: _deleted,
    writer: _writer,
    seen: _seen,
    ...content
  } = record as Stamp;
  return content as Content<K>;
}

/** What the user calls a record of any kind, valid or not; empty when it has no name. */
export function recordName(record: object): string {
  const { company, name, title } = record as Record<string, unknown>;
  const names = [company, name, title].filter(text => typeof text === 'string');
  return names.find(text => text.trim()) ?? '';
}

/** Each invalid field, by its dotted path, with the locale key of its message. */
export type FieldErrors = Partial<Record<string, `validation.${string}`>>;

/** The locale key in a schema's message, or the general one for a message of zod's own. */
export const validationKey = (message: string) =>
  (message.startsWith('validation.') ? message : 'validation.invalid') as `validation.${string}`;

export function fieldErrors<K extends Kind>(kind: K, content: Content<K>): FieldErrors {
  const issues =
    SCHEMAS[kind].safeParse({ ...content, updatedAt: '2000-01-01T00:00:00Z' }).error?.issues ?? [];
  const errors: FieldErrors = {};
  for (const { path, message } of issues) {
    errors[path.join('.')] ??= validationKey(message);
  }
  return errors;
}
