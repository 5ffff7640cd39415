import type { Language } from '../../domain/language';
import { withKnownValues, type Content } from '../../domain/records/kinds';
import { isJapaneseForm, printedLanguage, type JapaneseForm } from '../../domain/resume/format';
import { fold, joined } from '../../domain/text';
import type { PrintDocument } from '../printDocument';
import { RICH_TEXT_CSS } from '../richTextHtml';
import { spacingOf } from './density';
import { PAGE_NUMBER, runningHead } from './headerMarkup';
import { japaneseForm } from './japanese/form';
import { formDocument } from './japanese/formDocument';
import { gutterWidth, resumeBlocks } from './markup';
import { hasHeader, outlineOf } from './outline';
import { BASE_CSS, CJK_CSS } from './themes/base';
import { designedTheme } from './themes/designed';
import { lookCss } from './themes/look';
import { visibleResume } from './visible';
import { WORDING } from './wording';

const FORM_NAMES: Record<JapaneseForm, string> = { rirekisho: '履歴書', shokumu: '職務経歴書' };

/**
 * What an employer sees as the file's name. The résumé's title is the user's own note, such as
 * "Copy of Acme", so it serves only when there is no name to print, and gives no hidden name away.
 */
export function documentTitle(resume: Content<'resumes'>, fallbackLanguage: Language): string {
  const known = withKnownValues('resumes', resume);
  const { title, personal, hiddenFields, format } = known;
  const documentName = isJapaneseForm(format)
    ? FORM_NAMES[format]
    : WORDING[printedLanguage(known, fallbackLanguage)].documentName;
  const name = personal.fullName.trim();
  if (name && !hiddenFields?.includes('fullName')) return joined([name, documentName], ' - ');
  const parts = fold(name).match(/[\p{L}\p{M}]{2,}/gu) ?? [];
  const givesNameAway = parts.some(part => fold(title).includes(part));
  return (!givesNameAway && title.trim()) || documentName;
}

export function resumeDocument(
  stored: Content<'resumes'>,
  entries: readonly Content<'entries'>[],
  fallbackLanguage: Language,
): PrintDocument {
  const resume = withKnownValues('resumes', stored);
  const visible = visibleResume(resume, entries, fallbackLanguage);
  const form = japaneseForm(visible);
  if (form) return formDocument(form, documentTitle(resume, fallbackLanguage));
  const outline = outlineOf(visible);
  const { language, photo } = outline;
  const theme = designedTheme(resume);
  const eastAsian = language === 'ja' || language === 'zh';
  const firstPageTop = hasHeader(outline) ? theme.firstPageTop : undefined;
  const spacing = spacingOf(theme, resume, firstPageTop);
  return {
    title: documentTitle(resume, fallbackLanguage),
    language,
    paper: resume.paperSize,
    margins: spacing.margins,
    firstPageTop,
    css: [
      RICH_TEXT_CSS,
      lookCss(theme.look, eastAsian),
      spacing.css,
      theme.dates === 'left' ? `.page { --gutter: ${gutterWidth(outline)}; }` : '',
      BASE_CSS,
      theme.css,
      eastAsian ? CJK_CSS : '',
    ].join('\n'),
    parts: [
      {
        blocks: resumeBlocks(outline, theme),
        laterPageArt: runningHead(outline),
        footer: PAGE_NUMBER,
      },
    ],
    images: [photo, outline.closing?.signature].flatMap(image => image ?? []),
    onePageSteps: resume.fitOnePage ? spacing.onePageSteps : undefined,
  };
}
