import type { Theme } from './theme';

/** Black on white in a book face: a centred name, ruled headings, dates at the right edge. */
export const classic: Theme = {
  margins: { top: 54, right: 62, bottom: 50, left: 62 },
  dates: 'right',
  skills: 'line',
  css: `
.page { --ink: #16181d; --quiet: #43474f; --accent: #16181d; --rule: #8a8d94; --hairline: #e6e6e8; --scale: 1.14; --extra-leading: -0.19; --text: var(--garamond); }
.page:lang(ja), .page:lang(zh) { --text: var(--serif); }
.top { text-align: center; }
.top.with-photo { text-align: left; }
.name { font-size: 2.45em; font-weight: 700; letter-spacing: 0.005em; }
.headline { font-size: 1.22em; font-style: italic; color: var(--quiet); }
.photo { border: 1px solid #d4d5d9; padding: 3px; }
.heading { font-size: 1.22em; font-weight: 700; letter-spacing: 0.02em; padding-bottom: 0.18em; border-bottom: 1px solid var(--ink); }
.dates { color: var(--ink); font-size: 0.96em; }
.prose ul > li::marker { font-size: 0.8em; }
.lead { color: var(--ink); }
.context .lead { font-style: italic; }
.of-role .title { font-weight: 400; font-style: italic; font-size: 1.04em; }
.running { text-align: center; }
`,
};
