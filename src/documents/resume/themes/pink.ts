import type { Theme } from './theme';

/** Soft and round: a blush card for the name, headings on pills, skills as tags. */
export const pink: Theme = {
  margins: { top: 58, right: 58, bottom: 50, left: 58 },
  firstPageTop: 36,
  dates: 'above',
  skills: 'tags',
  contactIcons: true,
  css: `
.page { --ink: #33212b; --quiet: #70596a; --accent: #b81d62; --rule: #f0a9c6; --blush: #fde9f1; --text: var(--poppins); --scale: 0.94; --extra-leading: 0.08; }
.top { flex-direction: row-reverse; margin: 0 -22px calc(var(--gap) * 0.1); padding: calc(var(--gap) * 1.2 + 0.8em) 22px; border-radius: 22px; background: var(--blush); }
.name { font-size: 2.6em; font-weight: 700; letter-spacing: -0.015em; color: var(--accent); }
.headline { font-size: 1.22em; font-weight: 600; }
.photo { border-radius: 14px; border: 3px solid #fff; }
.heading { display: flex; align-items: center; gap: 0.7em; font-size: 1.04em; font-weight: 600; }
.heading .words { padding: 0.3em 1em; border-radius: 1em; background: var(--accent); color: #fff; }
.heading::after { content: ''; flex: 1; border-top: 2px solid var(--blush); }
.line { display: block; }
.line > .dates { display: block; max-width: none; font-size: 0.86em; font-weight: 600; line-height: 1.3; color: var(--accent); }
.title, .employer { font-size: 1.1em; font-weight: 600; }
.lead { color: var(--ink); }
.of-role { padding-left: 1em; border-left: 2px solid var(--blush); }
.group { margin: 0; font-weight: 600; }
.items .item { display: inline-flex; align-items: baseline; max-width: 100%; margin-top: 0.25em; vertical-align: top; }
.tag { min-width: 0; padding: 0.12em 0.65em; border-radius: 0.9em; background: var(--blush); font-size: 0.96em; }
.items .item > .separator { flex: none; width: 0.55em; margin: 0; color: var(--blush); font-size: 0.8em; white-space: nowrap; }
.listing + .listing { padding-top: calc(var(--gap) * 0.45); }
.in-language .what, .prose strong { font-weight: 600; }
.prose ul.rt { padding-left: 1.35em; }
.runner { font-weight: 600; color: var(--accent); }
`,
};
