/**
 * What the themes share. Text is never positioned, floated, shadowed, made translucent or changed in
 * case, since each of these alters what software reads back from the PDF. Such software also joins
 * texts that are less than `--apart` from each other, and entries closer than `--entry-gap`.
 */
export const BASE_CSS = `
.page {
  --size: calc(var(--base) * var(--scale));
  --gap: calc(var(--base) * var(--space));
  --apart: calc(var(--size) * 0.7);
  --entry-gap: max(var(--gap) * 0.95, var(--size) * (var(--leading) + var(--extra-leading)) * 0.62);
  --rt-gap: calc(var(--gap) * 0.15);
  --rt-indent: 1.15em;
  --wide: var(--text-wide);
  font-family: var(--text);
  font-size: var(--size);
  line-height: calc(var(--leading) + var(--extra-leading));
  color: var(--ink);
  background: var(--paper);
  overflow-wrap: anywhere;
}
.top, .who > *, .heading, .employer, .title, .context, .closing, .items, .running { margin: 0; }
.name, .headline, .heading, .employer, .title { font-family: var(--display); --wide: var(--display-wide); }
.page a { color: inherit; text-decoration: none; }
.page .prose a { text-decoration: underline; text-decoration-color: var(--soft); text-underline-offset: 0.15em; }

.top { display: flex; align-items: center; gap: 2em; }
.top.with-photo { flex-wrap: wrap; row-gap: 0; }
.who { flex: 1; min-width: 0; }
.who.beneath { flex-basis: 100%; }
.name { line-height: 1.15; }
.long { display: block; font-size: 0.76em; }
.reading { font-size: 0.85em; color: var(--quiet); margin-bottom: 0.2em; }
.headline { line-height: 1.3; margin-top: 0.25em; }
.contacts, .facts { font-size: 0.92em; line-height: calc(var(--leading) + 0.2); }
.contacts { margin-top: calc(var(--gap) * 0.7); }
.contacts + .contacts { margin-top: 0; }
.columns { display: flex; flex-wrap: wrap; gap: 0 2.2em; }
.column, .text { min-width: 0; }
.contact { display: flex; margin: 0; }
.piece, .aside, .in-language .item { display: inline-block; max-width: 100%; }
.piece > .separator, .in-language .separator { color: var(--quiet); margin: 0 calc(var(--apart) - 0.2em) 0 var(--apart); }
.photo { flex: none; display: block; width: 7.8em; height: 10.4em; background: var(--paper); object-fit: cover; object-position: 50% 30%; }
.icon {
  flex: none; width: 1.05em; height: calc((var(--leading) + 0.2) * 1em); margin-right: 0.55em;
  fill: none; stroke: var(--accent); stroke-width: 1.3; stroke-linecap: round; stroke-linejoin: round;
}
.label, .note, .dates, .context, .closing, .aside { color: var(--quiet); }
.note, .aside { font-weight: 400; font-style: normal; }
.aside { font-family: var(--text); --wide: var(--text-wide); font-size: calc(var(--size) * 0.94); line-height: 1.25; }
.main { margin-right: var(--apart); }
.top, .head, .employer, .heading, .brief { break-inside: avoid; }

.heading { margin-top: max(var(--gap) * 1.4, var(--entry-gap) * 1.2); line-height: 1.25; }
.employer, .title { font-size: 1.08em; font-weight: 700; }
.employer.capitals { font-size: 1.2em; font-weight: 400; line-height: 1.3; letter-spacing: 0.04em; }
.of-role .title { font-size: 1em; font-weight: 600; }
.head, .employer { padding-top: var(--entry-gap); }
.heading + .head, .heading + .employer, .heading + .listing, .heading + .prose { padding-top: calc(var(--gap) * 0.5); }
.head + .head.in-certification, .head + .head.in-award, .head + .head.in-course { padding-top: calc(var(--gap) * 0.55); }
.employer + .head { padding-top: 0; }
.line { display: flex; align-items: baseline; }
.title { flex: 1; min-width: 0; }
.dates { flex: none; max-width: 55%; margin-left: 1em; font-size: 0.94em; }
.lead { color: var(--ink); }
.employer .lead, .title .lead { color: inherit; }
.prose, .closing { padding-top: var(--rt-gap); }
.prose > .rt { margin: 0; }
.prose li > .rt { margin-bottom: 0; }
.prose li + li { padding-top: calc(var(--gap) * 0.1); }
.prose li::marker { color: var(--accent); }
.closing { font-size: 0.92em; }
.listing { padding-top: calc(var(--gap) * 0.3); }
.group, .in-language .what { font-weight: 600; }

.document-title { font-size: 1.3em; font-weight: 600; letter-spacing: 0.03em; color: var(--quiet); }
.who > .document-title { margin-bottom: 0.35em; }
.listing.in-personal { display: flex; }
.listing.in-personal + .in-personal { padding-top: calc(var(--gap) * 0.1); }
.in-personal > .group { flex: none; width: 12.5em; padding-right: var(--apart); }
.in-personal > .item { min-width: 0; }
.signed { padding-top: calc(var(--gap) * 2); break-inside: avoid; }
.signature { display: flex; align-items: center; height: 60px; }
.signature img { max-width: 220px; max-height: 54px; }

.running, .folio { padding: 0 var(--right) 0 var(--left); font-size: 10.5px; line-height: 14px; color: var(--quiet); text-align: right; }
.running { padding-top: 22px; white-space: nowrap; overflow: hidden; text-overflow: ellipsis; }
.folio { padding-bottom: 18px; }
`;

/** Dense square characters need more room between lines, and have no italics. */
export const CJK_CSS = `
.page { --scale: 0.98; --extra-leading: 0.14; line-break: strict; }
.page .headline, .page .heading, .page .context, .page .lead, .page .title { font-style: normal; }
.page .name { letter-spacing: 0.06em; }
.page .heading { letter-spacing: 0.05em; }
`;
