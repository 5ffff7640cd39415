import type { EditorKind, EditorLook } from '../../src/bridge/contracts/editorContract';
import editorCss from './editor.css';

const fixed = document.head.appendChild(document.createElement('style'));
const changing = document.head.appendChild(document.createElement('style'));
fixed.textContent = editorCss;

// Otherwise iOS zooms in on small text as soon as it has the focus.
document
  .querySelector('meta[name=viewport]')
  ?.setAttribute('content', 'width=device-width, initial-scale=1, maximum-scale=1');

const quoted = (text: string) => `"${CSS.escape(text)}"`;

function roleTag([role, label]: [string, string]) {
  const part = `[data-role=${quoted(role)}]`;
  const first = `${part}:not(${part} + *)`;
  return `${first}::before { content: ${quoted(label)}; } * + ${first} { margin-top: 0.8rem; }`;
}

export function showLook(kind: EditorKind, look: EditorLook): void {
  const root = document.documentElement;
  root.lang = look.language === 'zh' ? 'zh-Hans' : look.language;
  root.className = kind;
  root.style.setProperty('--scale', String(look.fontScale));
  root.style.setProperty('--placeholder', quoted(look.placeholder));
  root.style.setProperty('--page-break', quoted(look.pageBreak));
  for (const [name, color] of Object.entries(look.colors))
    root.style.setProperty(`--${name}`, color);
  changing.textContent = Object.entries(look.roleLabels).map(roleTag).join('\n');
  document.title = look.label;
}
