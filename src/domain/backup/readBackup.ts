import { imageOf, type StoredImage } from '../images/storedImage';
import { IMAGE_FIELDS, KINDS, recordName, type Kind, type Records } from '../records/kinds';
import { parseWireRecord } from '../records/wire';
import { truncate } from '../text';
import { UserError, type ErrorKey } from '../userError';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  PARENTS,
  SHARED_IMAGE,
  type Backup,
  type RecordLists,
} from './format';

type Fields = Record<string, unknown>;
type ById<K extends Kind> = Map<unknown, Records[K]>;

const NAME_LENGTH = 40;

const fieldsOf = (value: unknown) =>
  (typeof value === 'object' && value !== null ? value : {}) as Fields;

function checkForm(file: Fields) {
  const { format, version } = file;
  if (format !== BACKUP_FORMAT) throw new UserError('error.backupForeign');
  if (typeof version === 'number' && version > BACKUP_VERSION)
    throw new UserError('error.backupNewer', { version });
  const field =
    version === BACKUP_VERSION ? KINDS.find(kind => !Array.isArray(file[kind])) : 'version';
  if (field) throw new UserError('error.backupPart', { field });
}

/** Where a record is in the file, and what the user calls it: `applications[3] (Acme)`. */
function describeRecord(kind: Kind, index: number, fields: Fields): string {
  const name = truncate(recordName(fields), NAME_LENGTH);
  return `${kind}[${index}]${name && ` (${name})`}`;
}

function withSharedImages(kind: Kind, fields: Fields, shared: Fields): Fields {
  return IMAGE_FIELDS[kind].reduce((record, field) => {
    const value = record[field];
    if (typeof value !== 'string' || !value.startsWith(SHARED_IMAGE)) return record;
    return { ...record, [field]: shared[Number(value.slice(SHARED_IMAGE.length))] || value };
  }, fields);
}

/** Puts names in place of a record's `data:` URIs. Gives the field whose image cannot be read, if any. */
function takeImages(kind: Kind, record: Fields, images: Map<string, StoredImage>) {
  for (const field of IMAGE_FIELDS[kind]) {
    const dataUri = record[field] as string | undefined;
    if (!dataUri) {
      delete record[field];
      continue;
    }
    try {
      const image = images.get(dataUri) ?? imageOf(dataUri);
      images.set(dataUri, image);
      record[field] = image.name;
    } catch {
      return field;
    }
  }
  return undefined;
}

function readKind<K extends Kind>(
  file: Fields,
  kind: K,
  parents: ById<Kind> | undefined,
  images: Map<string, StoredImage>,
): ById<K> {
  const link = PARENTS[kind]?.field;
  const records: ById<K> = new Map();
  (file[kind] as unknown[]).forEach((value, index) => {
    const fields = withSharedImages(kind, fieldsOf(value), fieldsOf(file.sharedImages));
    const refusal = (key: ErrorKey, values: Record<string, string>) =>
      new UserError(key, { record: describeRecord(kind, index, fields), ...values });
    const parent = link ? parents?.get(fields[link]) : undefined;
    if (link && !parent) throw refusal('error.backupOrphan', { field: link });
    const inherited = kind === 'entries' ? parent?.updatedAt : undefined;
    const { record, problem } = parseWireRecord(kind, fields, inherited);
    if (problem) {
      const isImage = IMAGE_FIELDS[kind].includes(problem.field);
      throw refusal(isImage ? 'error.backupImage' : 'error.backupRecord', {
        field: problem.field || 'id',
      });
    }
    if (records.has(record.id)) throw refusal('error.backupDuplicate', { id: record.id });
    const field = takeImages(kind, record, images);
    if (field) throw refusal('error.backupImage', { field });
    records.set(record.id, record);
  });
  return records;
}

/** Checks the whole of a parsed file, and refuses it with the first cause found. */
export function readBackup(value: unknown): Backup {
  const file = fieldsOf(value);
  checkForm(file);
  const images = new Map<string, StoredImage>();
  const read = new Map<Kind | undefined, ById<Kind>>();
  const lists = KINDS.map(kind => {
    const records = readKind(file, kind, read.get(PARENTS[kind]?.kind), images);
    read.set(kind, records);
    return [kind, [...records.values()]];
  });
  return { records: Object.fromEntries(lists) as RecordLists, images: [...images.values()] };
}
