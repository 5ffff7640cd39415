import type { Theme } from './theme';

/** No colour and no boxes: dates and group names hang in a column of their own, left of the text. */
export const minimalist: Theme = {
  look: {
    palette: { ink: '#1a1a1a', quiet: '#616161', accent: '#1a1a1a', paper: '#ffffff' },
    typefaces: { text: 'inter', display: 'inter' },
  },
  margins: { top: 60, right: 60, bottom: 56, left: 60 },
  dates: 'left',
  photoShape: 'portrait',
  css: `
.page { --column: calc(var(--size) * clamp(10.2, var(--gutter) * 0.9 + 2, 17)); }
.top { align-items: flex-start; gap: 0; padding-bottom: calc(var(--gap) * 0.3); }
.top.with-photo { flex-direction: row-reverse; }
.photo { width: 8.1em; height: 10.8em; margin-right: max(1em, var(--column) - 8.1em); }
.name { font-size: 2.9em; font-weight: 400; letter-spacing: -0.025em; line-height: 1.08; color: var(--accent); }
.headline { font-size: 1.2em; color: var(--quiet); margin-top: 0.4em; }
.heading { display: flex; align-items: center; gap: 0.8em; font-size: 1.45em; font-weight: 400; letter-spacing: -0.015em; color: var(--accent); }
.heading::after { content: ''; flex: 1; border-top: 1px solid var(--soft); }
.gutter { flex: none; width: var(--column); padding-right: 1em; }
.dates { margin: 0; font-size: 0.9em; }
.title, .employer { font-size: 1.13em; font-weight: 600; }
.context, .closing, .prose, .employer { padding-left: var(--column); }
.prose li::marker { color: var(--quiet); }
.listing { display: flex; align-items: baseline; }
.items { flex: 1; min-width: 0; }
.group { font-weight: 400; font-size: 0.9em; color: var(--quiet); }
.prose strong { font-weight: 600; }
`,
};
