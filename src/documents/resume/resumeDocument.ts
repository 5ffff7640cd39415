import type { Language } from '../../domain/language';
import { withKnownValues, type Content } from '../../domain/records/kinds';
import type { ResumeTheme } from '../../domain/records/resume';
import { fold, joined } from '../../domain/text';
import type { PrintDocument } from '../printDocument';
import { RICH_TEXT_CSS } from '../richTextHtml';
import { spacingOf } from './density';
import { PAGE_NUMBER, runningHead } from './headerMarkup';
import { gutterWidth, resumeBlocks } from './markup';
import { hasHeader, outlineOf } from './outline';
import { BASE_CSS, CJK_CSS } from './themes/base';
import { classic } from './themes/classic';
import { lookCss, type LookOverrides } from './themes/look';
import { minimalist } from './themes/minimalist';
import { modern } from './themes/modern';
import { pink } from './themes/pink';
import { skin } from './themes/skin';
import type { Theme } from './themes/theme';
import { visibleResume } from './visible';
import { WORDING } from './wording';

const THEMES: Record<ResumeTheme, Theme> = { classic, modern, minimalist, skin, pink };

/**
 * What an employer sees as the file's name. The résumé's title is the user's own note, such as
 * "Copy of Acme", so it serves only when there is no name to print, and gives no hidden name away.
 */
export function documentTitle(resume: Content<'resumes'>, fallbackLanguage: Language): string {
  const { title, personal, hiddenFields, language } = withKnownValues('resumes', resume);
  const { documentName } = WORDING[language ?? fallbackLanguage];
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
  overrides: LookOverrides = {},
): PrintDocument {
  const resume = withKnownValues('resumes', stored);
  const outline = outlineOf(visibleResume(resume, entries, fallbackLanguage));
  const { language, photo } = outline;
  const theme = THEMES[resume.theme];
  const eastAsian = language === 'ja' || language === 'zh';
  const firstPageTop = hasHeader(outline) ? theme.firstPageTop : undefined;
  const spacing = spacingOf(theme, resume.density ?? 'normal', firstPageTop);
  return {
    title: documentTitle(resume, fallbackLanguage),
    language,
    paper: resume.paperSize,
    margins: spacing.margins,
    firstPageTop,
    css: [
      RICH_TEXT_CSS,
      lookCss(theme.look, overrides, eastAsian),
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
    images: photo ? [photo] : [],
    onePageSteps: resume.fitOnePage ? spacing.onePageSteps : undefined,
  };
}
