import { useState } from 'react';
import type { MergeSetup } from '../../../domain/letters/mergeChoices';
import type { Encoding } from '../../../importers/sheets/decode';
import { CSV_LIMIT } from '../../../importers/sheets/table';
import { pickFile, type PickedFile } from '../../../services/files/files';

interface Chosen {
  file?: PickedFile;
  /** How many files have been chosen. */
  picks: number;
  pickError?: unknown;
  /** The name of a workbook's sheet. */
  sheet?: string;
  encoding?: Encoding;
  /** The cells of the header line. */
  header?: string[];
  /** That of the template before, for one that remembers none. */
  setup: MergeSetup;
  /** The values of the filter's column whose rows get no letter. */
  filteredOut: ReadonlySet<string>;
  /** The keys of the recipients without a tick. */
  leftOut: ReadonlySet<string>;
}

/** All that the user chose. It outlasts a change of the template or of the file. */
export function useMergeChoices() {
  const [chosen, setChosen] = useState<Chosen>({
    picks: 0,
    setup: { sources: [] },
    filteredOut: new Set(),
    leftOut: new Set(),
  });
  const change = (patch: Partial<Chosen>) => setChosen(current => ({ ...current, ...patch }));
  const open = (file: PickedFile) =>
    setChosen(current => ({
      ...current,
      file,
      picks: current.picks + 1,
      pickError: undefined,
      // Another list may be in another encoding.
      ...(file.name !== current.file?.name && { encoding: undefined }),
    }));
  return {
    ...chosen,
    change,
    chooseFile() {
      pickFile(CSV_LIMIT).then(
        file => file && open(file),
        (pickError: unknown) => change({ file: undefined, pickError }),
      );
    },
  };
}

export type MergeChoices = ReturnType<typeof useMergeChoices>;
