import { firstRun, slice, type Line, type Phrase } from './lines/phrase';
import { topicNamed, type Topic } from './vocabulary/headings';
import { entryLabel } from './vocabulary/labels';

/** In ems. */
const BLANK_LINE = 0.9;

export interface Heading {
  /** None for a heading of the writer's own. */
  topic?: Topic;
  words: Phrase;
  /** Whether only its words mark it, so that it may as well be a label. */
  plain: boolean;
}

/** "Skills: Go, SQL" or "EDUCATION B.S. in …", where a heading shares its line, as in copied text. */
export function addRunIn(lines: readonly Line[], headings: Map<Line, Heading>): void {
  const missing = (topic: Topic) => ![...headings.values()].some(one => one.topic === topic);
  const isSparse = headings.size < 2;
  let current: Topic | undefined;
  for (const line of lines) {
    current = headings.has(line) ? headings.get(line)?.topic : current;
    const [, label, bare] =
      /^(?:([^:：\t]{2,30})[:：]|(\p{Lu}[\p{Lu} ]{4,30}|Experience|Education) (?=\p{Lu}[\p{Ll}.]))/u.exec(
        line.text,
      ) ?? [];
    const text = label ?? bare ?? '';
    const { topic, exact } = (!line.depth && !headings.has(line) && topicNamed(text)) || {};
    const isCore = topic === 'experience' || topic === 'education';
    const standsOut =
      isSparse || (isCore && !label) || (line.gap >= BLANK_LINE && !firstRun(line).position);
    if (!exact || !topic || !standsOut || !missing(topic) || current === 'other') continue;
    if (
      line.text.length <= text.length + 1 ||
      lines.filter(other => other.text.startsWith(text)).length > 1
    )
      continue;
    if (!isCore && (current === 'skill' || topic === 'contact' || entryLabel(line.text))) continue;
    headings.set(line, { topic, words: slice(line, 0, text.length), plain: true });
    current = topic;
  }
}
