const POINTS_PER_UNIT: Record<string, number> = { pt: 1, px: 0.75, in: 72, cm: 28.35, mm: 2.835 };

export function pointsOf(length: string | null | undefined): number {
  const [, size, unit = 'px'] = /^([\d.]+)([a-z]+)?/.exec(length?.trim() ?? '') ?? [];
  return Number(size) * (POINTS_PER_UNIT[unit] ?? 1) || 0;
}
