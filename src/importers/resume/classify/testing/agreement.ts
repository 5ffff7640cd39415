import { isFilled } from '../../../../domain/resume/content';
import { reviewed, startReview } from '../../review/review';

const UNPRINTED = ['id', 'resumeId', 'order', 'section'];

/** A text by its words, marks and lists, however its runs are cut. */
function shapeOf(value: any): string {
  if (Array.isArray(value)) return value.map(shapeOf).join();
  if (typeof value !== 'object') return String(value).replace(/\s/g, ' ');
  if (!value.type) return shapeOf([value.label, value.url]);
  if (value.type !== 'text') return `${value.type}(${(value.content ?? []).map(shapeOf).join('')})`;
  return value.marks?.length
    ? `<${value.marks.map(mark => mark.type)}>${value.text}</>`
    : value.text;
}

function compare(place: string, stored: object, read: object = {}) {
  return [...new Set([...Object.keys(stored), ...Object.keys(read)])]
    .filter(name => !UNPRINTED.includes(name) && (isFilled(stored[name]) || isFilled(read[name])))
    .map(name => [`${place}.${name}`, shapeOf(stored[name] ?? ''), shapeOf(read[name] ?? '')]);
}

/** How many of the fields, stored or imported, there are, and those in which the two differ. */
export function agreement([resume, entries]: [any, any[]], imported: any) {
  const back = reviewed(startReview(imported, resume.language));
  const sections = [...new Set([...entries, ...back.entries].map(entry => entry.section))];
  const fields = [
    ['language', resume.language, imported.resume.language],
    ...compare('personal', resume.personal, back.resume.personal),
    ...sections.flatMap(section => {
      const [stored, read] = [entries, back.entries].map(all =>
        all.filter(entry => entry.section === section),
      );
      return Array.from({ length: Math.max(stored.length, read.length) }, (_, at) =>
        compare(`${section}[${at}]`, stored[at] ?? {}, read[at]),
      ).flat();
    }),
  ];
  const wrong = fields.filter(([, stored, read]) => stored !== read);
  return {
    of: fields.length,
    wrong: wrong.map(([name, stored, read]) => `${name}: “${stored}” read as “${read}”`),
  };
}
