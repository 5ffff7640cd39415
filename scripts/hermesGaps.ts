/** What Node and Chromium have, so that tests would hide its absence on a phone. */
const GAPS: Record<string, RegExp> = {
  TextDecoder: /\bnew TextDecoder\(/,
  structuredClone: /\bstructuredClone\(/,
  'Intl.Segmenter and its kin':
    /\bIntl\.(Segmenter|ListFormat|RelativeTimeFormat|DisplayNames|Locale)\b/,
  toSorted: /\.toSorted\(/,
  groupBy: /\b(Object|Map)\.groupBy\(/,
  'Array.fromAsync': /\bArray\.fromAsync\(/,
  'crypto.subtle or randomUUID': /\bcrypto\.(subtle|randomUUID)\b/,
  Buffer: /\bBuffer\.(from|alloc|concat|byteLength)\(/,
  'newer AbortSignal methods': /\bAbortSignal\.(timeout|any)\(|\.throwIfAborted\(/,
  'the DOM':
    /(?<![.\w])(window\.|document\.(createElement|body|querySelector)|localStorage\.|new DOMParser)/,
};

/** Libraries whose uses were read: each tests for the feature first, or is in code that the app never runs. */
const GUARDED: Record<string, string[]> = {
  '@exodus/bytes': ['TextDecoder', 'Buffer'],
  fflate: ['TextDecoder'],
  i18next: ['Intl.Segmenter and its kin'],
  // src/services/platform/polyfills.ts supplies it.
  kysely: ['toSorted'],
  'react-native': ['structuredClone'],
  'react-native-reanimated': ['structuredClone'],
  uuid: ['crypto.subtle or randomUUID'],
};

export function missingFromHermes(file: string, source: string): string[] {
  const library = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(file)?.[1];
  const code = source.replace(/^\s*(\/\/|\/?\*).*$/gm, '');
  return Object.entries(GAPS)
    .filter(([name, pattern]) => {
      // React Native defines `window`, and libraries test for the rest of the DOM.
      if (library && (name === 'the DOM' || GUARDED[library]?.includes(name))) return false;
      return pattern.test(code) && !new RegExp(`import \\{[^}]*\\b${name}\\b`).test(code);
    })
    .map(([name]) => name);
}
