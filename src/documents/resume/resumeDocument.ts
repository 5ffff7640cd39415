import type { Language } from '../../domain/language';
import { withKnownValues, type Content } from '../../domain/records/kinds';
import type { ResumeTheme } from '../../domain/records/resume';
import { fold, joined } from '../../domain/text';
import type { PrintDocument } from '../printDocument';
import { RICH_TEXT_CSS } from '../richTextHtml';
import { DENSITY, densityCss, onePageSteps } from './density';
import { gutterWidth, resumeBlocks, runningHead } from './markup';
import { hasHeader, outlineOf } from './outline';
import { BASE_CSS, CJK_CSS } from './themes/base';
import { classic } from './themes/classic';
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
): PrintDocument {
  const resume = withKnownValues('resumes', stored);
  const outline = outlineOf(visibleResume(resume, entries, fallbackLanguage));
  const { language, photo } = outline;
  const theme = THEMES[resume.theme];
  const density = resume.density ?? 'normal';
  const scaled = (side: keyof Theme['margins']) =>
    Math.round(theme.margins[side] * DENSITY[density].margins);
  const margins = {
    top: scaled('top'),
    right: scaled('right'),
    bottom: scaled('bottom'),
    left: scaled('left'),
  };
  return {
    title: documentTitle(resume, fallbackLanguage),
    language,
    paper: resume.paperSize,
    margins,
    firstPageTop: hasHeader(outline) ? theme.firstPageTop : undefined,
    css: [
      RICH_TEXT_CSS,
      `.page { --top: ${margins.top}px; --right: ${margins.right}px; --left: ${margins.left}px; }`,
      densityCss(DENSITY[density]),
      theme.dates === 'left' ? `.page { --gutter: ${gutterWidth(outline)}; }` : '',
      BASE_CSS,
      theme.css,
      language === 'ja' || language === 'zh' ? CJK_CSS : '',
    ].join('\n'),
    parts: [{ blocks: resumeBlocks(outline, theme), laterPageArt: runningHead(outline) }],
    images: photo ? [photo] : [],
    onePageSteps: resume.fitOnePage ? onePageSteps(density) : undefined,
  };
}
