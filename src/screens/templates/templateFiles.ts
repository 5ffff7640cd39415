import { utf8fromString } from '@exodus/bytes/utf8.js';
import type { Database } from '../../db/database';
import { inlineImages, storeInlinedImages } from '../../db/images';
import { createTemplate } from '../../db/repositories/templates';
import { fileName } from '../../domain/fileName';
import type { Template } from '../../domain/records/letter';
import {
  MAX_TEMPLATE_FILE_MB,
  parseTemplateFile,
  templateFileText,
} from '../../domain/templateFile';
import { UserError } from '../../domain/userError';
import { pickFile, shareFile } from '../../services/files';

const maxBytes = MAX_TEMPLATE_FILE_MB * 1024 * 1024;
const tooLarge = () => new UserError('error.templateTooLarge', { limit: MAX_TEMPLATE_FILE_MB });

export async function shareTemplate(
  database: Database,
  template: Template,
  withSignature: boolean,
) {
  const text = templateFileText(await inlineImages(database, 'templates', template), {
    withSignature,
  });
  if (utf8fromString(text).length > maxBytes) throw tooLarge();
  await shareFile({
    name: fileName(template.name, 'template.json'),
    type: 'application/json',
    text,
  });
}

/** Adds the template in a file that the user picks, and gives its id. */
export async function openTemplateFile(database: Database): Promise<string | undefined> {
  const file = await pickFile({ maxBytes, tooLarge });
  return (
    file &&
    createTemplate(
      database,
      await storeInlinedImages(database, 'templates', parseTemplateFile(file.bytes)),
    )
  );
}
