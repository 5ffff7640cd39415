import type { Node } from '@tiptap/pm/model';
import { Plugin, PluginKey, type Transaction } from '@tiptap/pm/state';
import { Decoration, DecorationSet, type EditorView } from '@tiptap/pm/view';
import type { Remote } from '../../src/bridge/contracts/channel';
import type { EditorApp } from '../../src/bridge/contracts/editorContract';
import type { Language } from '../../src/domain/language';
import { memoized } from '../../src/utils/memoized';
import { checkableText, type Misspelling } from '../../src/domain/richText/spelling';
import { onLongPress } from './longPress';
import { changedRange, textblocksBetween, textOf } from './textblocks';

const PAUSE_MS = 400;
const PARAGRAPHS_PER_REQUEST = 20;
const ADDRESS_ROLES: unknown[] = ['sender', 'recipient', 'signature'];

export const spellingKey = new PluginKey<DecorationSet>('spelling');

type Service = Pick<Remote<EditorApp>, 'checkSpelling' | 'offerSuggestions'>;

const textToCheck = memoized((node: Node, language: Language) => {
  if (ADDRESS_ROLES.includes(node.attrs.role)) return '';
  const text = textOf(node, mark => mark.type.name === 'link').replace(/\n/g, ' ');
  return checkableText(text, language).trimEnd();
});

/** Asks the app about paragraphs whose text it has not asked about yet, and underlines the answers. */
class Checker {
  private answers = new Map<string, Misspelling[]>();
  private readonly ignored = new Set<string>();
  private timer?: ReturnType<typeof setTimeout>;
  private busy = false;
  private stopped = false;

  constructor(
    private readonly view: EditorView,
    private readonly language: Language,
    private readonly service: Service,
  ) {}

  checkSoon(delay = PAUSE_MS) {
    clearTimeout(this.timer);
    if (!this.stopped) this.timer = setTimeout(() => void this.check(), delay);
  }

  stop() {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  /** Whether there is an underlined word at this position, for which suggestions are now on offer. */
  offerAt(position: number): boolean {
    const [underline] = spellingKey.getState(this.view.state)?.find(position, position) ?? [];
    if (underline) void this.offer(underline.from, underline.to);
    return !!underline;
  }

  private async offer(from: number, to: number) {
    const { view } = this;
    const word = view.state.doc.textBetween(from, to);
    const answer = await this.service.offerSuggestions(word);
    const { doc, tr } = view.state;
    if (answer === 'ignore') {
      this.ignored.add(word);
      this.draw();
    } else if (answer && to <= doc.content.size && doc.textBetween(from, to) === word) {
      view.dispatch(tr.insertText(answer.replacement, from, to));
    }
  }

  private blocks() {
    return textblocksBetween(this.view.state.doc).map(({ node, start }) => ({
      text: textToCheck(node, this.language),
      start,
    }));
  }

  private async check() {
    if (this.busy) return this.checkSoon();
    const texts = new Set(this.blocks().map(({ text }) => text));
    this.answers = new Map([...this.answers].filter(([text]) => texts.has(text)));
    const unknown = [...texts].filter(text => text && !this.answers.has(text));
    const asked = unknown.slice(0, PARAGRAPHS_PER_REQUEST);
    if (asked.length > 0) {
      this.busy = true;
      // After a failure the paragraphs stay unknown, so the next edit asks again.
      const answers = await this.service.checkSpelling(asked).catch(() => undefined);
      this.busy = false;
      if (!answers) return;
      asked.forEach((text, index) => this.answers.set(text, answers[index] ?? []));
    }
    this.draw();
    if (unknown.length > asked.length) this.checkSoon(0);
  }

  private draw() {
    if (this.stopped) return;
    const { state, composing } = this.view;
    const caret = composing ? state.selection.head : -1;
    const underlines = this.blocks().flatMap(({ text, start: offset }) =>
      (this.answers.get(text) ?? []).flatMap(({ start, length }) => {
        const word = text.slice(start, start + length);
        const [from, to] = [offset + start, offset + start + word.length];
        if (!word.trim() || this.ignored.has(word) || (from <= caret && caret <= to)) return [];
        return Decoration.inline(from, to, { class: 'misspelt', 'aria-invalid': 'spelling' });
      }),
    );
    this.view.dispatch(state.tr.setMeta(spellingKey, DecorationSet.create(state.doc, underlines)));
  }
}

function keepUntouched(tr: Transaction, underlines: DecorationSet): DecorationSet {
  const range = tr.docChanged && changedRange(tr);
  const mapped = underlines.map(tr.mapping, tr.doc);
  return range ? mapped.remove(mapped.find(range.from, range.to)) : mapped;
}

/** Underlines what the device's dictionary does not know; a long press offers its suggestions. */
export function deviceSpelling(language: Language, service: Service): Plugin {
  return new Plugin<DecorationSet>({
    key: spellingKey,
    state: {
      init: () => DecorationSet.empty,
      apply: (tr, underlines) =>
        (tr.getMeta(spellingKey) as DecorationSet | undefined) ?? keepUntouched(tr, underlines),
    },
    props: { decorations: state => spellingKey.getState(state) },
    view(view) {
      const checker = new Checker(view, language, service);
      const stopListening = onLongPress(view.dom, target => {
        const word = target.closest('.misspelt');
        return !!word && checker.offerAt(view.posAtDOM(word, 0));
      });
      const afterComposing = () => checker.checkSoon();
      view.dom.addEventListener('compositionend', afterComposing);
      checker.checkSoon(0);
      return {
        update: ({ state }, before) => state.doc !== before.doc && checker.checkSoon(),
        destroy() {
          checker.stop();
          stopListening();
          view.dom.removeEventListener('compositionend', afterComposing);
        },
      };
    },
  });
}
