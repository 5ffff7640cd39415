import type { Theme } from './theme';

/** A navy band from edge to edge, geometric headings, and a timeline beside the entries. */
export const modern: Theme = {
  margins: { top: 58, right: 56, bottom: 50, left: 56 },
  firstPageTop: 0,
  dates: 'right',
  skills: 'line',
  contactIcons: true,
  css: `
.page { --ink: #1c2433; --quiet: #556072; --accent: #1d5fd1; --rule: #9db8e6; --hairline: #e9eef6; --text: var(--sans); }
.top {
  --quiet: #b4c3dc; --accent: #7fb2ff;
  margin: 0 calc(var(--right) * -1) calc(var(--gap) * 1.8) calc(var(--left) * -1);
  padding: calc(var(--gap) * 1.4 + 1.6em) var(--right) calc(var(--gap) * 1.4 + 0.7em) var(--left);
  background: #14264a; color: #fff; border-bottom: 4px solid #2f74ea;
}
.name, .headline, .heading, .title, .employer { font-family: var(--poppins); }
.name { font-size: 2.55em; font-weight: 600; letter-spacing: -0.01em; }
.headline { font-size: 1.22em; color: #b3d0ff; }
.photo { width: 9em; height: 9em; border-radius: 50%; border: 3px solid #fff; }
.heading { font-size: 1.26em; font-weight: 600; color: var(--accent); }
.title, .employer { font-weight: 600; }
.context .lead { font-weight: 600; color: #33466b; }
.group, .in-language .what { font-weight: 600; }
.of-post, .employer { margin-left: 4px; padding-left: 16px; border-left: 2px solid #d8e3f5; }
.heading + .head, .heading + .employer { margin-top: calc(var(--gap) * 0.55); padding-top: 0; }
.employer { display: flex; }
.line::before, .employer::before {
  content: ''; flex: none; align-self: flex-start; box-sizing: border-box; width: 10px; height: 10px; border-radius: 50%;
  margin: calc(var(--size) * (var(--leading) + var(--extra-leading, 0)) * 0.52 - 5px) 12px 0 -22px; background: var(--accent);
}
.of-role .line::before { background: #fff; border: 2px solid var(--rule); }
.running { border-top: 6px solid #14264a; padding-top: calc(var(--top) * 0.42 - 6px); }
.runner { font-weight: 600; }
`,
};
