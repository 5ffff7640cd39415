import { imageDataUri } from '../../db/images';
import { defineQuery } from './defineQuery';

const useImageQuery = defineQuery('image', [], imageDataUri);

/** A stored image as a `data:` URI, once it is read. */
export function useStoredImage(name: string | null | undefined): string | undefined {
  const { data, error } = useImageQuery(name ?? '', { skip: !name });
  return name && !error ? data : undefined;
}
