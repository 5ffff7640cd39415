@font-face {
  font-family: Interface;
  src: url('editor/regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: Interface;
  font-weight: 600 700;
  src: url('editor/bold.ttf');
  font-display: swap;
}

html {
  background: var(--card);
  color: var(--text);
  caret-color: var(--brand);
  font:
    calc(14px * var(--scale)) / 1.55 Interface,
    system-ui,
    sans-serif;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}
html.description {
  overflow: hidden;
}
body {
  margin: 0;
}

.tiptap {
  box-sizing: border-box;
  outline: none;
}
.description .tiptap {
  min-height: 104px;
  padding: 12px 16px 8px;
}
.letter .tiptap {
  min-height: 100vh;
  padding: 16px max(16px, 50% - 360px) 48px;
  font-size: 1.07rem;
}
/* A key then paints its own block only. */
.letter .tiptap > * {
  contain: layout;
}

p,
h1,
h2,
h3,
ul,
ol,
.rt-notice {
  margin: 0 0 0.6em;
}
.description p,
.description ul,
.description ol,
li > p,
li > ul,
li > ol {
  margin-bottom: 0.25em;
}
li:last-child > :last-child {
  margin-bottom: 0;
}
h1,
h2,
h3 {
  line-height: 1.3;
}
h1 {
  font-size: 1.6em;
}
h2 {
  font-size: 1.3em;
}
h3 {
  font-size: 1.1em;
}
ul {
  padding-left: 1.3em;
}
ol {
  padding-left: 1.9em;
}
a {
  color: var(--brand);
}
hr {
  margin: 1em 0;
  border: 0;
  border-top: 1px solid var(--quiet);
}

.tiptap.empty > p::before {
  content: var(--placeholder);
  float: left;
  height: 0;
  color: var(--quiet);
  pointer-events: none;
}

[data-role] {
  margin: 0 0 0 -10px;
  padding-left: 8px;
  border-left: 2px solid var(--hairline);
}
[data-role] + :not([data-role]) {
  margin-top: 0.8rem;
}
[data-role]::before {
  display: block;
  color: var(--quiet);
  font-size: 0.8rem;
  font-weight: 400;
}

.rt-field {
  padding: 0.05em 0.4em;
  border-radius: 0.45em;
  background: var(--tinted);
  color: var(--brand);
  -webkit-box-decoration-break: clone;
  box-decoration-break: clone;
}
.rt-field:is([data-kind='choice'], [data-kind='switch']) {
  box-shadow: inset 0 0 0 1px var(--brand);
  cursor: pointer;
}
.rt-field[data-kind='switch'] {
  margin-inline-end: 0.3em;
  font-size: 0.85em;
}
.rt-field[data-kind='switch']::before {
  content: '✓ ';
}
p:has(> .rt-field[data-kind='switch']) {
  padding-inline-start: 8px;
  border-inline-start: 2px dashed var(--brand);
}
.rt-notice {
  padding: 12px;
  border: 1px dashed var(--quiet);
  border-radius: 12px;
  color: var(--quiet);
  font-size: 0.9em;
}
.rt-page-break {
  display: flex;
  margin: 0 0 0.6em;
  padding: 10px 0;
  color: var(--quiet);
  font-size: 0.8rem;
  background: linear-gradient(var(--hairline), var(--hairline)) center / 100% 2px no-repeat;
}
.rt-page-break::before {
  content: var(--page-break);
  margin: auto;
  padding: 0 8px;
  background: var(--card);
}
.ProseMirror-selectednode {
  outline: 2px solid var(--brand);
}
.tiptap .ProseMirror-gapcursor::after {
  border-color: var(--text);
}

.misspelt {
  text-decoration: underline wavy var(--error);
  text-decoration-skip-ink: none;
  text-underline-offset: 0.2em;
}
/* The flag waits a moment, because every placeholder is broken while it is being typed. */
.broken {
  border-radius: 0.3em;
  outline: 1px dashed;
  color: var(--error);
  animation: unflagged 1.2s step-end;
}
@keyframes unflagged {
  from {
    outline-color: transparent;
    color: inherit;
  }
}

/* Borders keep their printed colour, so a table is a piece of paper in the dark too. */
.table-frame {
  margin: 0 -6px 0.6em;
  padding: 6px;
  border-radius: 6px;
  background: #fff;
  overflow-x: auto;
}
table {
  width: 100%;
  table-layout: fixed;
  border-spacing: 0;
  border-top: var(--line);
  border-left: var(--line);
  --text: #111827;
  --brand: #1d4ed8;
  --tinted: #eff6ff;
  --error: #dc2626;
  --hairline: #e5e7eb;
  --quiet: #6b7280;
  color: var(--text);
  caret-color: var(--brand);
}
td,
th {
  padding: 6px 8px;
  border-right: var(--line);
  border-bottom: var(--line);
  text-align: left;
  vertical-align: top;
}
/* Five columns of labels do not fit a phone, so the table of items scrolls. */
table:has([data-part='price']) {
  min-width: 44em !important;
  font-size: 0.85em;
}
td > :last-child,
th > :last-child {
  margin-bottom: 0;
}
.selectedCell {
  background-color: #dbeafe;
}
