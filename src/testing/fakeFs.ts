/** react-native-fs in memory: bare paths only, and the failures of the real one. */
export const files = new Map<string, Buffer>();
export const CachesDirectoryPath = '/data/app cache';
export const DocumentDirectoryPath = '/data/files';
export const ExternalDirectoryPath = '/external';

function get(path) {
  if (!files.has(path)) throw Object.assign(new Error(`ENOENT: ${path}`), { code: 'ENOENT' });
  return files.get(path);
}

const under = folder =>
  [...files.keys()].filter(path => path === folder || path.startsWith(`${folder}/`));

export const exists = async path => under(path).length > 0;
export const mkdir = async () => {};
export const stat = async path => ({ size: get(path).length });
export const readdir = async folder => under(folder).map(path => path.slice(folder.length + 1));
export const readFile = async (path, encoding = 'utf8') => get(path).toString(encoding);
export const read = async (path, length, position, encoding) =>
  get(path)
    .subarray(position, position + length)
    .toString(encoding);
export const writeFile = async (path, text, encoding = 'utf8') =>
  void files.set(path, Buffer.from(text, encoding));
export const appendFile = async (path, text, encoding) =>
  void files.set(path, Buffer.concat([get(path), Buffer.from(text, encoding)]));

export async function moveFile(from, to) {
  if (files.has(to)) throw new Error('An item with the same name already exists');
  files.set(to, get(from));
  files.delete(from);
}

export async function unlink(path) {
  if (under(path).length === 0) throw new Error('File does not exist');
  under(path).forEach(file => files.delete(file));
}
