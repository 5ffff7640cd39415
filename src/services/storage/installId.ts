import { DocumentDirectoryPath, exists, mkdir, readFile, writeFile } from 'react-native-fs';
import { newId } from '../../domain/ids';

const FOLDER = `${DocumentDirectoryPath}/install`;
const FILE = `${FOLDER}/id`;

/** Names this install as a writer. It is left out of system backups, so that two phones never share one. */
export async function installId(): Promise<string> {
  const known = (await exists(FILE)) && (await readFile(FILE));
  if (known) return known;
  const id = newId();
  // On a full disk, an id that lasts for this run does no harm.
  await mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true })
    .then(() => writeFile(FILE, id))
    .catch(() => undefined);
  return id;
}
