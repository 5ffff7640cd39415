import { useState } from 'react';
import type { ChosenSources } from '../../../domain/letters/mergeChoices';
import type { Encoding } from '../../../importers/sheets/decode';
import { CSV_LIMIT } from '../../../importers/sheets/table';
import { pickFile, type PickedFile } from '../../../services/files/files';

interface Chosen {
  file?: PickedFile;
  pickError?: unknown;
  encoding?: Encoding;
  /** The cells of the header line. */
  header?: string[];
  sources: ChosenSources;
  /** The keys of the recipients without a tick. */
  leftOut: ReadonlySet<string>;
}

/** All that the user chose. It outlasts a change of the template or of the file. */
export function useMergeChoices() {
  const [chosen, setChosen] = useState<Chosen>({ sources: new Map(), leftOut: new Set() });
  const change = (patch: Partial<Chosen>) => setChosen(current => ({ ...current, ...patch }));
  const open = (file: PickedFile) =>
    setChosen(current => ({
      ...current,
      file,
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
