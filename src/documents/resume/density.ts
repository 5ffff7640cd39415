import type { Density } from '../../domain/records/resume';

interface Setting {
  /** The body text, in pixels; everything else is measured in it. */
  size: number;
  leading: number;
  /** A factor on the gaps between things. */
  space: number;
}

export const DENSITY: Record<Density, Setting & { margins: number }> = {
  airy: { size: 14, leading: 1.56, space: 1.25, margins: 1.1 },
  normal: { size: 13.2, leading: 1.43, space: 1, margins: 1 },
  compact: { size: 12.4, leading: 1.34, space: 0.72, margins: 0.82 },
};

/** Gaps give way before the type does, and the type stops at 8.5 points. */
const TIGHTER: Setting[] = [
  { size: 13.6, leading: 1.48, space: 1.05 },
  { size: 13.2, leading: 1.4, space: 0.85 },
  { size: 12.8, leading: 1.36, space: 0.72 },
  { size: 12.4, leading: 1.31, space: 0.6 },
  { size: 12, leading: 1.28, space: 0.52 },
  { size: 11.7, leading: 1.25, space: 0.46 },
  { size: 11.34, leading: 1.22, space: 0.4 },
];

export const densityCss = ({ size, leading, space }: Setting) =>
  `.page { --base: ${size}px; --leading: ${leading}; --space: ${space}; }`;

/** The chosen density first, so that a résumé that fits already is left alone. */
export function onePageSteps(density: Density): string[] {
  const chosen = DENSITY[density];
  return [chosen, ...TIGHTER.filter(step => step.space < chosen.space)].map(densityCss);
}
