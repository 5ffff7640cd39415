import type { Language } from '../../domain/language';
import type { PhotoShape } from '../../domain/records/design';
import { withKnownValues, type Content } from '../../domain/records/kinds';
import { clean } from '../../domain/text';
import { UserError } from '../../domain/userError';
import { settingOf, spacingOf } from '../resume/density';
import { japaneseForm } from '../resume/japanese/form';
import { hasHeader, outlineOf } from '../resume/outline';
import { documentTitle } from '../resume/resumeDocument';
import { designedTheme, photoFrame } from '../resume/themes/designed';
import { visibleResume } from '../resume/visible';
import { formDocx } from './formDocx';
import { outlineXml } from './outlineXml';
import { WordPackage } from './WordPackage';

export { DOCX_TYPE } from './WordPackage';

const ROUNDINGS: Record<PhotoShape, number> = {
  portrait: 0,
  rounded: 0.12,
  square: 0,
  circle: 0.5,
};

/** An editable Word file of what a résumé shows. Its images are `data:` URIs, as `inlineImages` gives them. */
export function resumeDocx(
  stored: Content<'resumes'>,
  entries: readonly Content<'entries'>[],
  fallbackLanguage: Language,
): Uint8Array {
  const resume = withKnownValues('resumes', stored);
  const visible = visibleResume(resume, entries, fallbackLanguage);
  const title = documentTitle(resume, fallbackLanguage);
  const form = japaneseForm(visible);
  if (form) return formDocx(form, title, clean(visible.personal.fullName));
  const outline = outlineOf(visible);
  if (!hasHeader(outline) && outline.sections.length === 0) throw new UserError('error.wordEmpty');
  const theme = designedTheme(resume);
  const { size, space } = settingOf(resume);
  const file = new WordPackage({
    ...theme.look,
    language: outline.language,
    paper: resume.paperSize,
    margins: spacingOf(theme, resume, undefined).margins,
    size,
    space,
  });
  const { shape, width, height } = photoFrame(resume);
  const frame = { width: width * size, height: height * size, rounding: ROUNDINGS[shape] };
  return file.pack(outlineXml(file, outline, frame), title, outline.name);
}
