/** Far beyond any record, which is refused on its own at a smaller depth. */
const MAX_DEPTH = 1000;
/** Five times what a full page of the densest rich text has. */
const MAX_VALUES = 500_000;

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] =
  Buffer.from('"\\,[]{}');

/** Whether JSON is shallow and short enough to parse. A few megabytes of brackets would take seconds and most of the heap. */
export function isWithinBounds(json: Uint8Array): boolean {
  let depth = 0;
  let values = 0;
  let inText = false;
  for (let at = 0; at < json.length; at++) {
    const byte = json[at];
    if (inText) {
      if (byte === BACKSLASH) at++;
      else if (byte === QUOTE) inText = false;
    } else if (byte === QUOTE) inText = true;
    else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth--;
    else if (byte === COMMA || byte === OPEN_LIST || byte === OPEN_OBJECT) {
      if (byte !== COMMA && ++depth > MAX_DEPTH) return false;
      if (++values > MAX_VALUES) return false;
    }
  }
  return true;
}
