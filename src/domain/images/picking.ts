/** A résumé's photo: 3:4, and at most 1200 px on the long side. */
export const PHOTO = { width: 900, height: 1200, quality: 0.85 };

/** The long side of a logo or signature. */
export const ARTWORK_SIDE = 1200;

export class PermissionDenied extends Error {
  constructor(readonly of: 'camera' | 'library') {
    super(`No permission for the ${of}`);
  }
}

export interface CropLabels {
  title: string;
  zoom: string;
  confirm: string;
  cancel: string;
}
