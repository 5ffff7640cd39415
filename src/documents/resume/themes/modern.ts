import type { Theme } from './theme';

/** A dark band from edge to edge, geometric headings, and a timeline with one stop for each place. */
export const modern: Theme = {
  look: {
    palette: { ink: '#1c2433', quiet: '#556072', accent: '#1d5fd1', paper: '#ffffff' },
    typefaces: { text: 'sans', display: 'poppins' },
  },
  margins: { top: 56, right: 56, bottom: 56, left: 56 },
  firstPageTop: 0,
  dates: 'right',
  photoShape: 'circle',
  contactIcons: true,
  css: `
.top {
  --quiet: var(--soft);
  margin: 0 calc(var(--right) * -1) calc(var(--gap) * 1.7) calc(var(--left) * -1);
  padding: calc(var(--gap) * 1.4 + 1.4em) var(--right) calc(var(--gap) * 1.4 + 0.5em) var(--left);
  background: var(--deep); color: var(--paper); border-bottom: 4px solid var(--accent);
}
.name { font-size: 2.55em; font-weight: 600; letter-spacing: -0.01em; }
.headline { font-size: 1.22em; color: var(--soft); }
.icon { stroke: var(--soft); }
.photo { width: 9em; height: 9em; border-radius: 50%; border: 3px solid var(--paper); }
.heading { font-size: 1.3em; font-weight: 600; color: var(--accent); }
.title, .employer { font-weight: 600; }
.of-role .title { font-family: var(--text); color: var(--accent); }
.prose li::marker { color: var(--quiet); }
.of-post, .employer { margin-left: 3px; padding-left: 21px; border-left: 1px solid var(--soft); }
.heading + .head, .heading + .employer { margin-top: calc(var(--gap) * 0.55); padding-top: 0; }
.head:not(.of-role) .title::before, .employer::before {
  content: ''; display: inline-block; width: 7px; height: 7px; border-radius: 50%;
  margin: 0 18px 0.1em -25px; background: var(--accent);
}
.running { border-top: 6px solid var(--deep); padding-top: 16px; }
`,
};
