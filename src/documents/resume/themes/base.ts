/**
 * What the themes share. Text is never positioned, floated, shadowed, made translucent or changed in
 * case, since each of these alters what software reads back from the PDF.
 */
export const BASE_CSS = `
.page {
  --size: calc(var(--base) * var(--scale, 1));
  --gap: calc(var(--base) * var(--space));
  --rt-gap: calc(var(--gap) * 0.25);
  font-family: var(--text);
  font-size: var(--size);
  line-height: calc(var(--leading) + var(--extra-leading, 0));
  color: var(--ink);
  overflow-wrap: anywhere;
}
.top, .who > *, .heading, .employer, .title, .context, .closing, .items, .running { margin: 0; }
.page a { color: inherit; text-decoration: none; }
.page .prose a { text-decoration: underline; text-decoration-color: var(--rule); text-underline-offset: 0.15em; }

.top { display: flex; align-items: center; gap: 2em; }
.who { flex: 1; min-width: 0; }
.name { line-height: 1.15; }
.long { display: block; font-size: 0.76em; }
.reading { font-size: 0.85em; color: var(--quiet); margin-bottom: 0.2em; }
.headline { line-height: 1.3; margin-top: 0.25em; }
.contacts, .facts { font-size: 0.92em; line-height: calc(var(--leading) + 0.2); }
.contacts { margin-top: calc(var(--gap) * 0.7); }
.columns { display: flex; gap: 2.2em; }
.column, .text { min-width: 0; }
.contact { display: flex; margin: 0; }
.top .item, .context .item { display: inline-block; max-width: 100%; vertical-align: top; }
.photo { flex: none; display: block; width: 7.8em; height: 10.4em; background: #fff; object-fit: cover; object-position: 50% 30%; }
.icon {
  flex: none; width: 1.05em; height: calc((var(--leading) + 0.2) * 1em); margin-right: 0.55em;
  fill: none; stroke: var(--accent); stroke-width: 1.3; stroke-linecap: round; stroke-linejoin: round;
}
.label, .note, .dates, .context, .closing { color: var(--quiet); }
.note, .aside { font-weight: 400; font-style: normal; }
.aside { color: var(--quiet); font-family: var(--text); font-size: var(--size); line-height: 1; }
.top, .head, .employer, .heading { break-inside: avoid; }
.top .separator, .context .separator, .in-language .separator { color: var(--quiet); margin-right: 0.15em; word-spacing: 0.15em; }

.heading { margin-top: calc(var(--gap) * 1.3); line-height: 1.25; }
.employer, .title { font-size: 1.04em; font-weight: 700; }
.head, .employer { padding-top: calc(var(--gap) * 0.8); }
.heading + .head, .heading + .employer, .heading + .listing, .heading + .prose { padding-top: calc(var(--gap) * 0.5); }
.head.of-role, .head.in-certification { padding-top: calc(var(--gap) * 0.55); }
.employer + .head { padding-top: calc(var(--gap) * 0.2); }
.of-role .title { font-size: 1em; }
.line { display: flex; align-items: baseline; }
.title { min-width: 0; }
.dates { flex: none; max-width: 55%; font-size: 0.92em; }
.rule {
  flex: 1 1 0; width: 0; min-width: 1em; height: calc(var(--size) * 0.625); margin: 0 0.45em;
  font: 400 16px var(--inter); fill: var(--hairline); text-rendering: geometricPrecision;
}
.prose, .closing { padding-top: var(--rt-gap); }
.prose > .rt { margin: 0; }
.prose ul.rt { padding-left: 1.15em; }
.prose li > .rt { margin-bottom: 0; }
.prose li + li { padding-top: calc(var(--gap) * 0.1); }
.prose li::marker { color: var(--accent); }
.closing { font-size: 0.92em; }
.listing { padding-top: calc(var(--gap) * 0.3); }
.group, .in-language .what { font-weight: 700; }
.in-language .item { display: inline-block; max-width: 100%; vertical-align: top; }

.running {
  box-sizing: border-box; height: var(--top); padding: calc(var(--top) * 0.42) var(--right) 0 var(--left);
  font-size: 10.5px; line-height: 14px; color: var(--quiet); white-space: nowrap;
}
.runner { display: inline-block; max-width: 85%; overflow: hidden; text-overflow: ellipsis; vertical-align: top; }
`;

/** Dense square characters need more room between lines, and have no italics. */
export const CJK_CSS = `
.page { --scale: 0.98; --extra-leading: 0.14; line-break: strict; }
.page .headline, .page .heading, .page .context, .page .lead, .page .title, .page .runner { font-style: normal; }
.page .name { letter-spacing: 0.06em; }
.page .heading { letter-spacing: 0.05em; }
`;
