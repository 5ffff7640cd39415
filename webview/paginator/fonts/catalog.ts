import type { Typeface } from '../../../src/documents/printDocument';

export interface Face {
  /** The CSS name. Its prefix keeps an installed font of the same name from standing in. */
  family: string;
  weight: number;
  italic: boolean;
  file: FontFile;
}

export interface FontFile {
  /** Shipped as `fonts/<name>.ttf`, with its characters listed in `fonts/<name>.txt`. */
  name: string;
  /** The path inside node_modules. */
  source: string;
  /** Keeps only the ideographs of this national character set. */
  encoding?: string;
  /** Its licence reserves its name for the unchanged file, which therefore ships as it is. */
  unchanged: boolean;
}

export interface Family {
  name: string;
  regular: Face;
  faces: Face[];
  cjk: boolean;
}

const RESERVED_NAMES = ['Lora', 'Source Sans 3'];
const CUTS = { 400: 'Regular', 600: 'SemiBold', 700: 'Bold' } as const;
type Weight = keyof typeof CUTS;

function fileOf(typeface: string, weight: Weight, italic = false): FontFile {
  const cut = `${weight}${CUTS[weight]}${italic ? '_Italic' : ''}`;
  const name = `${typeface.replace(/ /g, '')}_${cut}`;
  const folder = typeface.toLowerCase().replace(/ /g, '-');
  return {
    name,
    source: `@expo-google-fonts/${folder}/${cut}/${name}.ttf`,
    unchanged: RESERVED_NAMES.includes(typeface),
  };
}

function latin(typeface: string): Family {
  const name = `Print ${typeface}`;
  const face = (weight: Weight, italic: boolean) => ({
    family: name,
    weight,
    italic,
    file: fileOf(typeface, weight, italic),
  });
  const regular = face(400, false);
  const faces = [regular, face(600, false), face(700, false), face(400, true), face(700, true)];
  return { name, regular, faces, cjk: false };
}

/** As is usual in both languages, bold text is set in the sans face even beside Mincho or Song. */
function cjk(style: 'Sans' | 'Serif', region: 'JP' | 'SC', encoding?: string): Family {
  const name = `Print Noto ${style} ${region}`;
  const file = { ...fileOf(`Noto ${style} ${region}`, 400), encoding };
  const regular = { family: name, weight: 400, italic: false, file };
  const bold = { ...regular, weight: 700, file: fileOf(`Noto Sans ${region}`, 700) };
  return { name, regular, faces: [regular, bold], cjk: true };
}

export const SANS = latin('Noto Sans');
export const SERIF = latin('Noto Serif');

/** By the CSS variable that documents name them with. */
export const TYPEFACES: Record<Typeface, { family: Family; serif: boolean }> = {
  sans: { family: SANS, serif: false },
  serif: { family: SERIF, serif: true },
  poppins: { family: latin('Poppins'), serif: false },
  inter: { family: latin('Inter'), serif: false },
  'source-sans': { family: latin('Source Sans 3'), serif: false },
  garamond: { family: latin('EB Garamond'), serif: true },
  lora: { family: latin('Lora'), serif: true },
};

export const CJK = {
  ja: { sans: cjk('Sans', 'JP'), serif: cjk('Serif', 'JP', 'shift_jis') },
  zh: { sans: cjk('Sans', 'SC'), serif: cjk('Serif', 'SC', 'gb2312') },
};

export const FAMILIES = [
  ...Object.values(TYPEFACES).map(({ family }) => family),
  ...Object.values(CJK).flatMap(({ sans, serif }) => [sans, serif]),
];

/** The face that a browser picks from a family, by the rules of CSS font matching. */
export function faceOf({ faces, regular }: Family, weight: number, italic: boolean): Face {
  const slanted = italic && faces.some(face => face.italic);
  const styled = faces.filter(face => face.italic === slanted);
  const wanted = weight <= 500 ? 400 : Math.min(weight, 700);
  return styled.find(face => face.weight >= wanted) ?? regular;
}
