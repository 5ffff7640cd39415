import {
  PDFArray,
  PDFDict,
  PDFRawStream,
  PDFRef,
  PDFStream,
  type PDFContext,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { toBase64 } from '@exodus/bytes/base64.js';

function relink(object: PDFObject, originals: Map<PDFObject, PDFRef>): PDFObject {
  if (object instanceof PDFRef) return originals.get(object) ?? object;
  if (object instanceof PDFStream) relink(object.dict, originals);
  else if (object instanceof PDFDict) {
    for (const [key, value] of object.entries()) object.set(key, relink(value, originals));
  } else if (object instanceof PDFArray) {
    object.asArray().forEach((value, index) => object.set(index, relink(value, originals)));
  }
  return object;
}

/** Keeps one copy of each image and font that several batches brought along. */
export function mergeEqualStreams(context: PDFContext): void {
  const seen = new Map<string, PDFRef>();
  const originals = new Map<PDFObject, PDFRef>();
  for (const [ref, object] of context.enumerateIndirectObjects()) {
    if (!(object instanceof PDFRawStream)) continue;
    // A page's own drawing has only a length and a filter, and is not worth comparing.
    if (object.dict.keys().length <= 2) continue;
    const key = object.dict.toString() + toBase64(object.contents);
    const original = seen.get(key);
    if (original) {
      originals.set(ref, original);
      context.delete(ref);
    } else seen.set(key, ref);
  }
  if (originals.size === 0) return;
  for (const [, object] of context.enumerateIndirectObjects()) relink(object, originals);
  // Images become equal once their transparency masks are one.
  mergeEqualStreams(context);
}
