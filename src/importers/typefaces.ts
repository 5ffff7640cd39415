const SERIF =
  /serif|times|roman|georgia|garamond|cambria|palatino|pagella|termes|minion|baskerville|book ?antiqua|bookman|century(?!.?gothic)|charter|libertine|merriweather|nimbusrom|mincho|song|simsun|^(cm|sf)(r|bx|ti)/i;
const SANS = /sans|helvetica|arial|gothic/i;

/** Judges a font by its name. */
export const isSerif = (name: string) => SERIF.test(name) && !SANS.test(name);
