// The files of SQLite's pool in the browser, for when the pool itself cannot be trusted with them.

/** Where version 1.0.0 put its databases. */
export const POOL_NAME = 'opsqlite-opfs-sahpool';

/** Each file starts with a label of this size: the database's path, then its flags. */
const LABEL_BYTES = 4096;
const FLAGS_AT = 512;
const MAIN_DATABASE = 0x100;

async function poolFiles() {
  const files: { handle: FileSystemFileHandle; path: string; content: Blob }[] = [];
  const root = await navigator.storage.getDirectory();
  const folder = await root
    .getDirectoryHandle(`.${POOL_NAME}`)
    .then(pool => pool.getDirectoryHandle('.opaque'))
    .catch(() => undefined);
  for await (const entry of folder?.values() ?? []) {
    if (entry.kind !== 'file') continue;
    const handle = entry as FileSystemFileHandle;
    const file = await handle.getFile();
    const [path = ''] = (await file.slice(0, FLAGS_AT).text()).split('\0');
    files.push({ handle, path, content: file.slice(LABEL_BYTES) });
  }
  return files;
}

/** The pool empties a database whose label is gone. This gives such a one the first of `paths` that has no file. */
export async function mendLabels(paths: string[]): Promise<void> {
  const files = await poolFiles();
  const free = [...new Set(paths)].filter(wanted => files.every(({ path }) => path !== wanted));
  for (const { handle, path, content } of files) {
    if (path.startsWith('/') || content.size === 0) continue;
    const label = new Uint8Array(LABEL_BYTES);
    new TextEncoder().encodeInto(free.shift() ?? `/unnamed-${handle.name}`, label);
    new DataView(label.buffer).setUint32(FLAGS_AT, MAIN_DATABASE);
    const stream = await handle.createWritable({ keepExistingData: true });
    await stream.write(label);
    await stream.close();
  }
}

/** Needs no free space. Empty when there is no such database. */
export async function readPoolFile(wanted: string): Promise<Uint8Array> {
  const file = (await poolFiles()).find(({ path }) => path === wanted);
  return new Uint8Array((await file?.content.arrayBuffer()) ?? new ArrayBuffer(0));
}
