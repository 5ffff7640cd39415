const LOST_CONTENT =
  /Invalid stream|ignoring errors during|XRefEntryException|Error during font loading|ignoring XObject: "FormatError: (Illegal|Bad|Invalid|Unknown block)/;

/** Sound files have a stray operator now and then; garbled content has many. */
const STRAY_OPERATORS = 2;

/** pdf.js carries on past content that it cannot read, and says so only in warnings. This listens to them. */
export function watchForLoss() {
  const { warn } = console;
  const strays = new Set<string>();
  let lost = false;
  console.warn = (message: unknown) => {
    const text = String(message);
    if (text.includes('Unknown command')) strays.add(text);
    lost ||= LOST_CONTENT.test(text) || strays.size > STRAY_OPERATORS;
  };
  return { hasLost: () => lost, stop: () => (console.warn = warn) };
}
