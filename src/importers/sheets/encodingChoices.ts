import { truncate } from '../../domain/text';
import { decodeCsv, ENCODINGS, WrongEncoding, type Encoding } from './decode';

const MAX_LINES = 3;
const EXCERPT_LENGTH = 60;
const LEAD_LENGTH = 20;

function excerpt(line: string): string {
  const start = Math.max(0, line.search(/[^\t -~]/) - LEAD_LENGTH);
  return (start > 0 ? '…' : '') + truncate(line.slice(start).normalize('NFC'), EXCERPT_LENGTH);
}

/**
 * Each encoding that the bytes can be in, with the first line on which they differ. "Müller" reads
 * the same in several, so a later line that tells those apart is given too.
 */
export function encodingChoices(bytes: Uint8Array): { encoding: Encoding; lines: string[] }[] {
  const readings = (Object.keys(ENCODINGS) as Encoding[]).flatMap(encoding => {
    try {
      return [
        { encoding, all: decodeCsv(bytes, encoding).split(/\r\n?|\n/), lines: [] as string[] },
      ];
    } catch (error) {
      if (error instanceof WrongEncoding) return [];
      throw error;
    }
  });
  const tellApart = (group: typeof readings, from: number) => {
    const [first] = group;
    if (!first || first.lines.length === MAX_LINES) return;
    const at = first.all.findIndex(
      (line, index) => index >= from && group.some(({ all }) => all[index] !== line),
    );
    if (at < 0) return;
    for (const { all, lines } of group) lines.push(excerpt(all[at] ?? ''));
    for (const line of new Set(group.map(({ all }) => all[at])))
      tellApart(
        group.filter(({ all }) => all[at] === line),
        at + 1,
      );
  };
  tellApart(readings, 0);
  return readings.map(({ encoding, all, lines }) => ({
    encoding,
    lines: lines.length > 0 ? lines : [excerpt(all[0] ?? '')],
  }));
}
