import type { Theme } from './theme';

/** Soft and round: a blush card for the name, and headings that trail off in a blush line. */
export const pink: Theme = {
  look: {
    palette: { ink: '#33212b', quiet: '#70596a', accent: '#b81d62', paper: '#ffffff' },
    typefaces: { text: 'poppins', display: 'poppins' },
  },
  margins: { top: 56, right: 58, bottom: 56, left: 58 },
  firstPageTop: 36,
  dates: 'right',
  photoShape: 'rounded',
  contactIcons: true,
  css: `
.top { flex-direction: row-reverse; margin: 0 -22px calc(var(--gap) * 0.1); padding: calc(var(--gap) * 1.2 + 0.6em) 22px; border-radius: 22px; background: var(--tint); }
.name { font-size: 2.6em; font-weight: 700; letter-spacing: -0.015em; color: var(--accent); }
.headline { font-size: 1.22em; font-weight: 600; }
.photo { border-radius: 14px; border: 3px solid var(--paper); }
.heading { display: flex; align-items: center; gap: 0.7em; font-size: 1.32em; font-weight: 600; color: var(--accent); }
.heading::after { content: ''; flex: 1; height: 4px; border-radius: 2px; background: var(--tint); }
.title, .employer { font-size: 1.12em; font-weight: 600; }
.dates { color: var(--accent); }
.prose strong { font-weight: 600; }
`,
};
