// What Hermes lacks and libraries need: plural rules for i18next, random bytes for uuid, toSorted for Kysely.
import 'intl-pluralrules';
import 'react-native-get-random-values';

if (!('toSorted' in Array.prototype)) {
  // eslint-disable-next-line no-extend-native
  Object.defineProperty(Array.prototype, 'toSorted', {
    configurable: true,
    writable: true,
    value<T>(this: T[], compare?: (a: T, b: T) => number) {
      return [...this].sort(compare);
    },
  });
}
