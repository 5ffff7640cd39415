import { base64Of, imageOf, type StoredImage } from '../images/storedImage';
import { SHARED_IMAGE } from './format';

export type List = Pick<unknown[], 'length' | 'at'>;

const TAIL_LENGTH = 64;

const isReference = (value: unknown): value is string =>
  typeof value === 'string' && value.startsWith(SHARED_IMAGE);

/** The images of a file that is being read. Each is fetched from the file again when it is needed, and not kept. */
export class BackupImages {
  private readonly byName = new Map<string, StoredImage>();
  private readonly sharedNames = new Map<string, string>();
  private readonly byEnd = new Map<string, { name: string; source: () => unknown }>();

  constructor(private readonly shared: List) {}

  get all(): StoredImage[] {
    return [...this.byName.values()];
  }

  /** The stored name for the value of an image field, which `source` gives again. Throws if it is no image. */
  nameOf(value: unknown, source: () => unknown): string {
    if (!isReference(value)) return this.take(value, source);
    const name =
      this.sharedNames.get(value) ?? this.take(this.resolve(value), () => this.resolve(value));
    this.sharedNames.set(value, name);
    return name;
  }

  /** Puts images in place of references in fields that this release does not know, whose numbers hold in this file only. */
  inlineUnknown(value: unknown, isImageField: (name: string) => boolean): void {
    if (this.shared.length === 0 || typeof value !== 'object' || value === null) return;
    const fields = value as Record<string, unknown>;
    for (const name in fields) {
      const field = fields[name];
      if (isReference(field) && isImageField(name)) fields[name] = this.resolve(field) ?? field;
      else this.inlineUnknown(field, isImageField);
    }
  }

  private resolve(reference: string): unknown {
    const index = reference.slice(SHARED_IMAGE.length);
    return /^\d+$/.test(index) && Number(index) < this.shared.length
      ? this.shared.at(Number(index))
      : undefined;
  }

  private take(value: unknown, source: () => unknown): string {
    const dataUri = String(value);
    // Older backups repeat a photo in each résumé, and hashing is slow on a phone.
    const end = JSON.stringify([dataUri.length, dataUri.slice(-TAIL_LENGTH)]);
    const known = this.byEnd.get(end);
    if (known && known.source() === dataUri) return known.name;
    const { name } = imageOf(dataUri);
    this.byEnd.set(end, { name, source });
    this.byName.set(name, fetchedOnUse(name, source));
    return name;
  }
}

const fetchedOnUse = (name: string, source: () => unknown): StoredImage => ({
  name,
  get base64() {
    return base64Of(String(source()));
  },
});
