const channelsOf = (color: string) => [1, 3, 5].map(at => parseInt(color.slice(at, at + 2), 16));

/** Older WebViews lack CSS `color-mix`. Colours are `#rrggbb`. */
export function mixed(from: string, to: string, share: number): string {
  const ends = channelsOf(to);
  const channels = channelsOf(from).map((start, index) =>
    Math.round(start + ((ends[index] ?? 0) - start) * share),
  );
  return `#${channels.map(channel => channel.toString(16).padStart(2, '0')).join('')}`;
}

export const tintOf = (accent: string, paper: string) => mixed(accent, paper, 0.91);

function luminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = channelsOf(color)
    .map(channel => channel / 255)
    .map(share => (share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** As WCAG defines it, from 1 to 21. */
export function contrast(one: string, other: string): number {
  const [a, b] = [luminance(one) + 0.05, luminance(other) + 0.05];
  return Math.max(a / b, b / a);
}

const READABLE = 4.5;

/** The colour, or its lightest shade that can be read on white paper and on its own tint. */
export function readable(accent: string): string {
  for (let share = 0; ; share += 0.02) {
    const shade = mixed(accent, '#000000', share);
    if (contrast(shade, tintOf(shade, '#ffffff')) >= READABLE) return shade;
  }
}
