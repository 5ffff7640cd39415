import type { LetterLayout } from '../../domain/records/letter';
import { html } from '../html';
import { din5008 } from './din5008';
import { markupOf, mm, type Layout } from './layout';

const even = (margin: number) => ({ top: margin, right: margin, bottom: margin, left: margin });

/** Prints the paragraphs where they were written. */
const plain: Layout = {
  margins: even(mm(23)),
  lifts: [],
  head: ({ logo }) => [logo && html`<div class="logo-line">${logo}</div>`],
  css: '',
};

const usBlock: Layout = {
  margins: even(96),
  firstPageTop: 72,
  lifts: ['sender', 'date', 'recipient'],
  head: ({ part, logo }) => [
    logo || part('sender').length > 0
      ? html`<div class="letterhead">
          <div class="from">${markupOf(part('sender'))}</div>
          ${logo}
        </div>`
      : undefined,
    ...markupOf([...part('date'), ...part('recipient')]),
  ],
  css: `
.page { font-size: 11pt; --rt-gap: 1em; }
.page .letterhead { display: flex; align-items: flex-start; padding-bottom: 0.9em; margin-bottom: 1.8em; border-bottom: 1px solid #888; }
.page .from { flex: 1; min-width: 0; font-size: 9.5pt; }
.page .from .rt { margin: 0; }
.page .from .rt:first-child::first-line { font-size: 15pt; font-weight: 700; }`,
};

const japanese: Layout = {
  margins: even(mm(25)),
  lifts: ['date', 'recipient', 'sender', 'subject'],
  head: ({ part, logo }) => [
    logo && html`<div class="logo-line">${logo}</div>`,
    ...markupOf([...part('date'), ...part('recipient'), ...part('sender'), ...part('subject')]),
  ],
  css: `
.page { font-size: 11pt; --rt-gap: 0.7em; --part-gap: 1em; }
.page .logo-line, .page [data-role='date'], .page [data-role='sender'], .page [data-role='closing'],
.page [data-role='signature'], .page .signature { text-align: right; }
.page [data-role='subject'] { margin: 1.6em 0 1.4em; font-size: 1.3em; text-align: center; }
.page .signature.blank { display: none; }`,
};

export const LAYOUTS: Record<LetterLayout, Layout> = { plain, usBlock, din5008, japanese };
