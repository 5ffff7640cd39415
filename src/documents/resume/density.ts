import type { Density, Resume } from '../../domain/records/resume';
import type { Margins } from '../printDocument';
import type { Theme } from './themes/theme';

interface Setting {
  /** The body text, in pixels; everything else is measured in it. */
  size: number;
  leading: number;
  /** A factor on the gaps between things. */
  space: number;
  /** A factor on the theme's margins. */
  margins: number;
}

const DENSITY: Record<Density, Setting> = {
  airy: { size: 14, leading: 1.56, space: 1.25, margins: 1.1 },
  normal: { size: 13.2, leading: 1.43, space: 1, margins: 1 },
  compact: { size: 12.4, leading: 1.34, space: 0.72, margins: 0.82 },
};

/** Gaps and margins give way before the type does, and the type stops at 8.5 points. */
const TIGHTER: Setting[] = [
  { size: 13.6, leading: 1.48, space: 1.05, margins: 1 },
  { size: 13.2, leading: 1.4, space: 0.85, margins: 0.9 },
  { size: 12.8, leading: 1.36, space: 0.72, margins: 0.82 },
  { size: 12.4, leading: 1.31, space: 0.6, margins: 0.76 },
  { size: 12, leading: 1.28, space: 0.52, margins: 0.72 },
  { size: 11.7, leading: 1.25, space: 0.46, margins: 0.68 },
  { size: 11.34, leading: 1.22, space: 0.4, margins: 0.66 },
];

const TEXT_SIZES = { small: 0.93, normal: 1, large: 1.08 };
const MARGIN_WIDTHS = { narrow: 0.72, normal: 1, wide: 1.35 };
/** Room for the running head and the page number, and what an office printer cannot reach. */
const LEAST_MARGIN = 36;

type Spaced = Pick<Resume, 'density' | 'design'>;

export function settingOf({ density = 'normal', design }: Spaced): Setting {
  const setting = DENSITY[density];
  return {
    ...setting,
    size: setting.size * TEXT_SIZES[design?.textSize ?? 'normal'],
    margins: setting.margins * MARGIN_WIDTHS[design?.margins ?? 'normal'],
  };
}

function marginsOf({ margins }: Theme, setting: Setting): Margins {
  const side = (name: keyof Margins) =>
    Math.max(LEAST_MARGIN, Math.round(margins[name] * setting.margins));
  return { top: side('top'), right: side('right'), bottom: side('bottom'), left: side('left') };
}

/** The margins and styles of a résumé, and the ever tighter styles with which to try for one page. */
export function spacingOf(theme: Theme, resume: Spaced, firstPageTop: number | undefined) {
  const chosen = settingOf(resume);
  const noLooser = (setting: Setting) => ({
    ...setting,
    size: Math.min(setting.size, chosen.size),
    margins: Math.min(setting.margins, chosen.margins),
  });
  const variables = (setting: Setting) => {
    const { left, right } = marginsOf(theme, setting);
    return `.page { --base: ${setting.size}px; --leading: ${setting.leading}; --space: ${setting.space}; --left: ${left}px; --right: ${right}px; }`;
  };
  const step = (setting: Setting) => {
    const { top, right, bottom, left } = marginsOf(theme, setting);
    return `${variables(setting)} .page { padding: ${firstPageTop ?? top}px ${right}px ${bottom}px ${left}px; }`;
  };
  return {
    margins: marginsOf(theme, chosen),
    css: variables(chosen),
    onePageSteps: TIGHTER.filter(({ space }) => space < chosen.space)
      .map(noLooser)
      .map(step),
  };
}
