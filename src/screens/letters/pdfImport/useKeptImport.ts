import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { plainText } from '../../../domain/richText/richText';
import { countChanges } from './ImportChanges';
import type { Reviewed } from './review';

/** When an untouched import is stored. A scan brought no text, so it waits for the user to write some. */
function momentToKeep(template: Reviewed) {
  if (!template.importReview || !plainText(template.body).trim()) return 'never';
  return countChanges(template) > 0 ? 'onLeaving' : 'atOnce';
}

/** Stores an import that was not edited. One with guesses waits until the editor, which names them, is left. */
export function useKeptImport(template: Reviewed, keep: () => Promise<void>) {
  const [moment] = useState(() => momentToKeep(template));
  useEffect(() => {
    if (moment === 'atOnce') void keep();
  }, [moment, keep]);
  useFocusEffect(
    useCallback(() => (moment === 'onLeaving' ? () => void keep() : undefined), [moment, keep]),
  );
}
