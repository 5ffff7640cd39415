// What pdf.js's legacy build and our own code still expect, and Chrome 90 or Safari 15 lacks.
import 'core-js/actual/array-buffer/transfer-to-fixed-length';
import 'core-js/actual/array/at';
import 'core-js/actual/array/find-last';
import 'core-js/actual/array/find-last-index';
import 'core-js/actual/object/has-own';
import 'core-js/actual/promise/with-resolvers';
import 'core-js/actual/string/at';
import 'core-js/actual/typed-array/at';

// Imported like the others, this would also replace a native version, with one that is ten times slower.
if (!('structuredClone' in globalThis)) require('core-js/actual/structured-clone');
