import { calendarDay, type CalendarDate } from '../../domain/dates/calendarDate';
import type { Language } from '../../domain/language';
import { kindOf } from '../../domain/records/entry';
import type { Content } from '../../domain/records/kinds';
import type { ResumeFormat } from '../../domain/records/resume';
import { formatOf } from '../../domain/resume/format';
import { memoized } from '../../utils/memoized';
import type { Piece } from './pieces';
import type { OutlineItem, Post } from './sectionOutline';
import { WORDING } from './wording';

/** A résumé's format, and what the formats print besides its details and entries. */
export interface Convention {
  format: ResumeFormat;
  /** The stated date, or else today. */
  day: CalendarDate;
  eraYears: boolean;
  motivation: string;
  requests: string;
  selfPromotion: string;
  /** There is no job, not even a hidden one. */
  neverEmployed: boolean;
  closing?: { place?: string; signature?: string };
}

export function conventionOf(
  resume: Content<'resumes'>,
  entries: readonly Content<'entries'>[],
  fallbackLanguage: Language,
): Convention {
  const {
    statedDate,
    eraYears = false,
    motivation = '',
    requests = '',
    selfPromotion = '',
  } = resume;
  return {
    format: formatOf(resume, fallbackLanguage),
    day: statedDate || calendarDay(Date.now()),
    eraYears,
    motivation,
    requests,
    selfPromotion,
    neverEmployed: !entries.some(({ section }) => kindOf(section) === 'experience'),
    closing: resume.withClosing
      ? { place: resume.closingPlace, signature: resume.signatureUri }
      : undefined,
  };
}

const { labels, colon } = WORDING.en;

/** "3.8/4.0" is a GPA. "Magna cum laude" and "87%" are not, and "3.8 GPA" says so itself. */
function asGpa(piece: Piece): Piece {
  if (piece.label !== labels.grade + colon) return piece;
  if (/\bC?GPA\b/i.test(piece.text)) return { ...piece, label: undefined };
  return /^\d[.,]\d|^\d(\s*\/|$)/.test(piece.text) ? { ...piece, label: `GPA${colon}` } : piece;
}

const postWithGpa = memoized((post: Post): Post => ({
  ...post,
  title: post.title.map(asGpa),
  context: post.context.map(asGpa),
}));

export function inUsWording(item: OutlineItem): OutlineItem {
  if (item.shape === 'employer') return { ...item, roles: item.roles.map(postWithGpa) };
  return item.shape === 'post' ? postWithGpa(item) : item;
}
