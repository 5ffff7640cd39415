import type { Theme } from './theme';

/** No colour and no boxes: dates and group names hang in a column of their own, left of the text. */
export const minimalist: Theme = {
  margins: { top: 60, right: 60, bottom: 56, left: 60 },
  dates: 'left',
  skills: 'column',
  css: `
.page { --ink: #1a1a1a; --quiet: #666; --accent: #9a9a9a; --rule: #b5b5b5; --hairline: #ebebeb; --column: calc(var(--size) * clamp(10.2, var(--gutter) * 0.9 + 2.6, 17)); --text: var(--inter); --scale: 0.95; --extra-leading: 0.07; }
.top { align-items: flex-start; gap: 0; padding-bottom: calc(var(--gap) * 0.5); }
.top.with-photo { flex-direction: row-reverse; }
.photo { width: 8.1em; height: 10.8em; margin-right: calc(var(--column) - 8.1em); }
.name { font-size: 2.9em; font-weight: 400; letter-spacing: -0.025em; line-height: 1.08; }
.headline { font-size: 1.2em; color: var(--quiet); margin-top: 0.4em; }
.contacts { margin-top: var(--gap); }
.heading { font-size: 1em; font-weight: 600; padding-top: calc(var(--gap) * 0.6); border-top: 1px solid #dedede; margin-top: calc(var(--gap) * 1.05); }
.heading + .head, .heading + .employer, .heading + .listing, .heading + .prose { padding-top: calc(var(--gap) * 0.25); }
.gutter { flex: none; display: flex; align-items: baseline; width: var(--column); }
.dates { flex: 0 1 auto; max-width: none; font-size: 0.9em; }
.title, .employer { font-size: 1.02em; font-weight: 600; }
.context, .closing, .prose, .employer { padding-left: var(--column); }
.lead { color: var(--ink); }
.of-role .title { font-weight: 400; font-size: 1.02em; }
.listing { display: flex; align-items: baseline; }
.items { flex: 1; min-width: 0; }
.group { font-weight: 400; font-size: 0.9em; color: var(--quiet); }
.in-language .what, .prose strong { font-weight: 600; }
`,
};
