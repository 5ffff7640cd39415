import type { Theme } from './theme';

/** Black on white in a book face: a centred name, ruled headings, dates at the right edge. */
export const classic: Theme = {
  look: {
    palette: { ink: '#16181d', quiet: '#43474f', accent: '#16181d', paper: '#ffffff' },
    typefaces: { text: 'garamond', display: 'garamond' },
  },
  margins: { top: 54, right: 62, bottom: 56, left: 62 },
  dates: 'right',
  photoShape: 'portrait',
  css: `
.top, .running, .folio { text-align: center; }
.top.with-photo { text-align: left; }
.name { font-size: 2.45em; font-weight: 700; letter-spacing: 0.005em; color: var(--accent); }
.headline { font-size: 1.22em; font-style: italic; color: var(--quiet); }
.photo { border: 1px solid var(--soft); padding: 3px; }
.heading { font-size: 1.3em; font-weight: 700; letter-spacing: 0.02em; padding-bottom: 0.14em; color: var(--accent); border-bottom: 1px solid; }
.dates { color: var(--ink); font-size: 0.96em; }
.of-role .title { font-weight: 700; font-style: italic; }
.group, .in-language .what { font-weight: 700; }
`,
};
