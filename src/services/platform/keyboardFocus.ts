/** Gives the focus back to the last button that had it and is in view, if nothing else has it. Phones see to this. */
export function restoreFocus(): void {}
