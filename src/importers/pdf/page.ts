// What the reader finds on a page. Lengths are points; y grows downwards on the page as displayed.

export interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface Face {
  bold: boolean;
  italic: boolean;
  serif: boolean;
  font?: string;
  color?: string;
}

export interface Glyph {
  text: string;
  /** Where the glyph starts on its baseline. */
  x: number;
  y: number;
  width: number;
  size: number;
  /** The direction of writing in degrees, clockwise; vertical text has 90. */
  angle: number;
  face: Face;
  /** Set where it is not drawn in a plain, dark or full colour. */
  ink?: 'white' | 'faint';
}

/** An area that is painted, or a picture. */
export interface Fill extends Box {
  white: boolean;
  /** Whether it is known to hide all that lies under its box. */
  covers: boolean;
  picture?: boolean;
  /** How many of the page's glyphs were drawn before it. */
  glyphsBefore: number;
}

/** A horizontal or vertical line; one side of its box has no length. */
export interface Rule extends Box {
  thickness: number;
  color: string;
  dashed: boolean;
}

export interface Link extends Box {
  href: string;
}

export interface PageContent {
  width: number;
  height: number;
  /** In the order in which the file draws them. */
  glyphs: Glyph[];
  rules: Rule[];
  fills: Fill[];
  /** Small round or square shapes, which is how browsers draw bullets. */
  dots: Box[];
  links: Link[];
}
