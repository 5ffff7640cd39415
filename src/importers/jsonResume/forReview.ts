import { groupBy } from 'es-toolkit/array';
import type { ImportedResume, Leftover } from '../resume/importedResume';
import { LISTS } from './readEntries';
import type { Findings, Path } from './source';

const partOf = (key: unknown): Leftover['part'] =>
  key === 'basics' ? 'personal' : LISTS.find(([list]) => list === key)?.[1];

/** The findings by entry and part of a résumé, in place of their paths in the file. */
export function forReview(
  { remarks, leftovers }: Findings,
  entryPaths: Path[],
): Pick<ImportedResume, 'remarks' | 'leftovers'> {
  const keyOf = (path: Path) => JSON.stringify(path.slice(0, 2));
  const positions = groupBy([...entryPaths.keys()], index => keyOf(entryPaths[index] ?? []));
  const entriesAt = (path: Path) => positions[keyOf(path)] ?? [];
  return {
    remarks: remarks.flatMap(({ path, ...remark }) => {
      // A group's level belongs to all its skills, and its other details to the first.
      const entries = entriesAt(path).slice(0, remark.kind === 'word' ? undefined : 1);
      return entries.length > 0 || path[0] === 'basics' ? [{ ...remark, entries }] : [];
    }),
    // Whole sections first: they matter more than single fields.
    leftovers: [...leftovers]
      .sort((a, b) => Number(a.path.length > 1) - Number(b.path.length > 1))
      .map(({ path, ...leftover }) => {
        const part = partOf(path[0]);
        const [entry] = entriesAt(path);
        const place = path.slice(entry !== undefined ? 2 : part ? 1 : 0).map(String);
        return { ...leftover, part, place, entry };
      }),
  };
}
