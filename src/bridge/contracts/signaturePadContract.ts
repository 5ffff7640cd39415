export interface SignaturePadPage {
  /** Takes back the last stroke. */
  undo(): void;
  clear(): void;
  /** The ink as a `data:` URI of a transparent PNG, cut to its bounds. */
  image(): string;
}

export interface SignaturePadApp {
  changed(drawing: { strokes: number }): void;
}
