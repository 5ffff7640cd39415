type Pointer = number;

interface HarfBuzz {
  memory: WebAssembly.Memory;
  _initialize(): void;
  malloc(size: number): Pointer;
  free(pointer: Pointer): void;
  hb_blob_create(data: Pointer, size: number, mode: number, user: 0, destroy: 0): Pointer;
  hb_blob_destroy(blob: Pointer): void;
  hb_blob_get_data(blob: Pointer, size: 0): Pointer;
  hb_blob_get_length(blob: Pointer): number;
  hb_face_create(blob: Pointer, index: number): Pointer;
  hb_face_destroy(face: Pointer): void;
  hb_face_reference_blob(face: Pointer): Pointer;
  hb_set_add(set: Pointer, value: number): void;
  hb_subset_input_create_or_fail(): Pointer;
  hb_subset_input_destroy(input: Pointer): void;
  hb_subset_input_set(input: Pointer, kind: number): Pointer;
  hb_subset_input_set_flags(input: Pointer, flags: number): void;
  hb_subset_or_fail(face: Pointer, input: Pointer): Pointer;
}

const WRITABLE = 2;
const SETS = { unicode: 1, dropTable: 3, nameId: 4 };
const FLAGS = { noHinting: 0x1, notdefOutline: 0x40 };
const LICENCE_NAME_IDS = [13, 14];
// A substituted glyph, such as a ligature, has no character of its own for software to read back.
const GSUB = 0x47535542;

export type Subsetter = (font: Uint8Array, codePoints: Iterable<number>) => Uint8Array<ArrayBuffer>;

/** Cuts fonts down to given characters with HarfBuzz, in the page and in the build. */
export async function createSubsetter(wasm: BufferSource): Promise<Subsetter> {
  const hb = (await WebAssembly.instantiate(wasm)).instance.exports as unknown as HarfBuzz;
  hb._initialize();
  const heap = () => new Uint8Array(hb.memory.buffer);
  return (font, codePoints) => {
    const data = hb.malloc(font.length);
    if (!data) throw new Error('No memory to prepare a font');
    heap().set(font, data);
    const blob = hb.hb_blob_create(data, font.length, WRITABLE, 0, 0);
    const face = hb.hb_face_create(blob, 0);
    const input = hb.hb_subset_input_create_or_fail();
    const add = (kind: number, values: Iterable<number>) => {
      const set = hb.hb_subset_input_set(input, kind);
      for (const value of values) hb.hb_set_add(set, value);
    };
    add(SETS.unicode, codePoints);
    add(SETS.dropTable, [GSUB]);
    add(SETS.nameId, LICENCE_NAME_IDS);
    hb.hb_subset_input_set_flags(input, FLAGS.noHinting | FLAGS.notdefOutline);
    const subset = hb.hb_subset_or_fail(face, input);
    try {
      if (!subset) throw new Error('A font could not be prepared');
      const result = hb.hb_face_reference_blob(subset);
      const start = hb.hb_blob_get_data(result, 0);
      const bytes = heap().slice(start, start + hb.hb_blob_get_length(result));
      hb.hb_blob_destroy(result);
      hb.hb_face_destroy(subset);
      return bytes;
    } finally {
      hb.hb_subset_input_destroy(input);
      hb.hb_face_destroy(face);
      hb.hb_blob_destroy(blob);
      hb.free(data);
    }
  };
}
