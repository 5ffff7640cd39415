import type { PhotoShape } from '../../../domain/records/design';
import type { Resume, ResumeTheme } from '../../../domain/records/resume';
import { hexColor } from '../../../domain/richText/richTable';
import { classic } from './classic';
import { readable } from './colors';
import { minimalist } from './minimalist';
import { modern } from './modern';
import { pink } from './pink';
import { skin } from './skin';
import type { Theme } from './theme';

const THEMES: Record<ResumeTheme, Theme> = { classic, modern, minimalist, skin, pink };

type Designed = Pick<Resume, 'theme' | 'design'>;

/** In ems of the body text. */
const PHOTO_WIDTH = 8.1;
const PHOTO_SCALES = { small: 0.78, normal: 1, large: 1.2 };
const PHOTO_SHAPES: Record<PhotoShape, { tallness: number; radius: string }> = {
  portrait: { tallness: 4 / 3, radius: '0' },
  rounded: { tallness: 4 / 3, radius: '1em' },
  square: { tallness: 1, radius: '0' },
  circle: { tallness: 1, radius: '50%' },
};

/** The photo's shape, and its size in ems of the body text. */
export function photoFrame({ theme, design }: Designed) {
  const shape = design?.photoShape ?? THEMES[theme].photoShape;
  const width = PHOTO_WIDTH * PHOTO_SCALES[design?.photoSize ?? 'normal'];
  return { shape, width, height: width * PHOTO_SHAPES[shape].tallness };
}

/** Themes measure the photo in its own ems, so its font size scales it. */
function photoCss({ photoShape, photoSize }: Designed['design'] = {}): string {
  const shape = photoShape && PHOTO_SHAPES[photoShape];
  return [
    photoSize && `.photo { font-size: ${PHOTO_SCALES[photoSize]}em; }`,
    shape &&
      `.photo { width: ${PHOTO_WIDTH}em; height: ${PHOTO_WIDTH * shape.tallness}em; border-radius: ${shape.radius}; }`,
  ].join('');
}

/** A résumé's theme with its own accent, typeface and photo. */
export function designedTheme({ theme: name, design }: Designed): Theme {
  const theme = THEMES[name];
  const { palette, typefaces } = theme.look;
  const [accent, typeface] = [hexColor(design?.accent), design?.typeface];
  return {
    ...theme,
    look: {
      palette: accent ? { ...palette, accent: readable(accent) } : palette,
      typefaces: typeface ? { text: typeface, display: typeface } : typefaces,
    },
    css: theme.css + photoCss(design),
  };
}
