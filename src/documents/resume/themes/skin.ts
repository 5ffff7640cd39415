import type { Theme } from './theme';

/** Like a magazine page: a display serif in warm brown, an arched portrait, a sand tab beside the name. */
export const skin: Theme = {
  look: {
    palette: { ink: '#33281f', quiet: '#6e5a49', accent: '#9a5524', paper: '#ffffff' },
    typefaces: { text: 'source-sans', display: 'lora' },
  },
  margins: { top: 54, right: 64, bottom: 56, left: 64 },
  dates: 'right',
  photoShape: 'rounded',
  css: `
.top { margin-left: calc(var(--left) * -1); padding: 0.3em 0 0.3em calc(var(--left) * 0.42); border-left: calc(var(--left) * 0.58) solid var(--soft); }
.name { font-size: 3.1em; font-weight: 400; line-height: 1.1; }
.headline { font-size: 1.35em; font-style: italic; color: var(--accent); }
.photo { width: 8.1em; height: 10.8em; border-radius: 5em 5em 0 0; border: 1px solid var(--soft); padding: 4px; }
.heading { display: flex; align-items: center; gap: 0.7em; font-size: 1.5em; font-weight: 400; font-style: italic; color: var(--accent); }
.heading::after { content: ''; flex: 1; margin-top: 0.2em; border-top: 1px solid var(--soft); }
.title, .employer { font-size: 1.1em; font-weight: 600; }
.of-role .title { font-family: var(--text); --wide: var(--text-wide); font-size: 1.02em; color: var(--accent); }
.dates { color: var(--ink); }
`,
};
