import { rowsOf } from './entries/rows';
import type { Line } from './lines/phrase';
import type { Outline } from './outline';
import type { Topic } from './vocabulary/headings';
import { lettersOf } from './vocabulary/terms';
import { namesDegree, namesRole, namesSchool } from './vocabulary/work';

/** What a section is about by its entries. */
function topicOfContent(lines: Line[]): Topic | undefined {
  const rows = rowsOf(lines);
  const dated = rows.filter(row => row.period).length;
  const count = (test: (text: string) => boolean) =>
    rows.filter(row => !row.tells && test(row.line.text)).length;
  const [roles, studies] = [
    count(namesRole),
    count(text => namesDegree(text) || namesSchool(text)),
  ];
  if (dated === 0 || Math.max(roles, studies) < dated / 2) return undefined;
  return studies > roles ? 'education' : 'experience';
}

/** Takes from the lines the posts that follow them without a heading. */
function takeUnheaded(lines: Line[]): Line[] {
  const rows = lines.map(line => rowsOf([line])[0]);
  const dated = rows.findIndex((row, index) => row?.period?.range && !lines[index]?.depth);
  let from = dated;
  while (from > Math.max(0, dated - 2) && rows[from - 1]?.names && !rows[dated]?.names) from--;
  return dated >= 0 && topicOfContent(lines.slice(from)) === 'experience' ? lines.splice(from) : [];
}

/** Gives a topic to the entries that show one which no heading names. */
export function settleTopics({ sections, underName, openings }: Outline): void {
  const named = new Set(sections.map(({ topic }) => topic));
  for (const section of sections) {
    const topic = section.topic ? undefined : topicOfContent(section.lines);
    if (topic && !named.has(topic)) section.topic = topic;
    // A student's only experience is their experience, paid or not.
    const isExperience = /experien|erfahrung/.test(lettersOf(section.heading));
    if (section.topic === 'volunteering' && isExperience && !named.has('experience'))
      section.topic = 'experience';
  }
  if (!sections.some(({ topic }) => topic === 'experience')) {
    const summaries = sections.flatMap(({ topic, lines }) => (topic === 'summary' ? [lines] : []));
    const lines = [underName, ...openings, ...summaries].flatMap(takeUnheaded);
    if (lines.length > 0) sections.unshift({ topic: 'experience', heading: '', lines });
  }
  const skills = sections.filter(({ topic }) => topic === 'skill');
  if (skills.length > 1) for (const section of skills) section.group = section.heading;
}
