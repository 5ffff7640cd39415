import { difference } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import { z } from 'zod';
import { BACKUP_FORMAT } from '../backup/format';
import { imageOf } from '../images/storedImage';
import { parseJsonFile } from '../jsonFile';
import { pageOf, type Template } from '../records/letter';
import { parseWireRecord } from '../records/wire';
import { sizeLimit } from '../sizeLimit';
import { tidyRichText } from '../richText/tidyRichText';
import { UserError } from '../userError';

export const TEMPLATE_FORMAT = 'letter-template';
const VERSION = 1;

export const TEMPLATE_LIMIT = sizeLimit(20, 'error.templateTooLarge');

const fileSchema = z
  .object({ format: z.string(), version: z.unknown(), template: z.unknown() })
  .partial();

/** All that travels. Ids, stamps, favourites and the name of the source PDF stay on the device. */
function sharedPart(template: Template) {
  const { name, category, language, body } = template;
  return { name, category, language, ...pageOf(template), body };
}

export type SharedTemplate = ReturnType<typeof sharedPart>;

/** What may be the user's own, and goes into a file only when ticked. A footer tends to hold bank details. */
const PRIVATE_PARTS = ['signatureUri', 'footer'] as const;
export type PrivatePart = (typeof PRIVATE_PARTS)[number];

export const privatePartsOf = (template: Template) => PRIVATE_PARTS.filter(part => template[part]);

/** The text of a template's file. Its images must be `data:` URIs already. */
export function templateFileText(template: Template, ticked: readonly PrivatePart[]) {
  return JSON.stringify({
    format: TEMPLATE_FORMAT,
    version: VERSION,
    template: omit(sharedPart(template), difference(PRIVATE_PARTS, ticked)),
  });
}

/** The template in a file, checked whole, images included. */
export function parseTemplateFile(bytes: Uint8Array): SharedTemplate {
  const { format, version, template } = fileSchema.safeParse(parseJsonFile(bytes)).data ?? {};
  if (format === BACKUP_FORMAT) throw new UserError('error.templateIsBackup');
  if (format !== TEMPLATE_FORMAT) throw new UserError('error.templateNotTemplate');
  if (typeof version === 'number' && version > VERSION) throw new UserError('error.templateNewer');
  if (version !== VERSION) throw new UserError('error.templateField', { field: 'version' });
  if (typeof template !== 'object' || !template)
    throw new UserError('error.templateField', { field: 'template' });
  const stamp = { id: 'shared', updatedAt: new Date(0).toISOString() };
  const { record, problem } = parseWireRecord('templates', { ...template, ...stamp });
  if (problem) throw new UserError('error.templateField', { field: problem.field });
  for (const image of [record.logoUri, record.signatureUri]) if (image) imageOf(image);
  return { ...sharedPart(record), body: tidyRichText(record.body) };
}
