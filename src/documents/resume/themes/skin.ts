import type { Theme } from './theme';

/** Warm sand, like a magazine page: a display serif, an arched portrait, dates beside each title. */
export const skin: Theme = {
  margins: { top: 54, right: 62, bottom: 52, left: 84 },
  dates: 'beside',
  skills: 'line',
  css: `
.page {
  --ink: #33281f; --quiet: #6e5a49; --accent: #9a5530; --rule: #cfae8c; --scale: 1.06; --extra-leading: -0.07; --text: var(--source-sans);
  background: linear-gradient(#d6b088, #ecd9bf 55%, #fdf8f0) 0 0 / 28px 100% no-repeat #fdf8f0;
}
.top { align-items: flex-end; padding-bottom: calc(var(--gap) * 0.4); }
.name, .headline, .heading, .employer, .title { font-family: var(--lora); }
.name { font-size: 3.2em; font-weight: 400; line-height: 1.1; }
.headline { font-size: 1.4em; font-style: italic; color: var(--accent); }
.photo { width: 8.7em; height: 11.6em; border-radius: 5em 5em 0 0; border: 1px solid var(--rule); padding: 4px; }
.heading { display: flex; align-items: center; gap: 0.7em; font-size: 1.5em; font-weight: 400; font-style: italic; color: var(--accent); margin-top: calc(var(--gap) * 1.1); }
.heading::after { content: ''; flex: 1; margin-top: 0.2em; border-top: 1px solid var(--rule); }
.line { display: block; }
.title { display: inline; }
.title, .employer { font-size: 1.14em; font-weight: 600; }
.of-role .title { font-size: 1.04em; }
.dates { display: inline-block; max-width: 100%; color: var(--accent); font-size: 0.88em; }
.title { margin-right: 0.3em; }
.context .lead, .group, .in-language .what { font-weight: 600; }
.head.of-role, .prose.of-role { padding-left: 1.1em; }
.runner { font-family: var(--lora); font-style: italic; color: var(--accent); }
`,
};
