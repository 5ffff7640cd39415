import { useMemo } from 'react';
import { letterDocument } from '../../documents/letters/letterDocument';
import { withFieldNodes } from '../../domain/letters/fields';
import { languageOf, type Language } from '../../domain/language';
import { pageOf, paperOf, type LetterPage } from '../../domain/records/letter';
import type { RichText } from '../../domain/richText/richText';
import { useSetting } from '../../redux/settings';

/** What letters and templates have in common. */
export interface Writing extends LetterPage {
  body: RichText;
  language: Language;
}

/** A letter's or template's text and page. A template from elsewhere that names no language follows the interface. */
export function useWriting(record: LetterPage & { body: RichText; language?: string }): Writing {
  const uiLanguage = useSetting('uiLanguage');
  return useMemo(
    () => ({
      ...pageOf(record),
      body: record.body,
      language: languageOf(record.language ?? uiLanguage),
    }),
    [record, uiLanguage],
  );
}

export const usePaper = (page: LetterPage) => paperOf(page, useSetting('defaultPaper'));

/** One letter, as the same object until something that prints changes. */
export function useLetterDocument(title: string, writing: Writing) {
  const paper = usePaper(writing);
  const { body, language, layout, typeface, logoUri, signatureUri, footer } = writing;
  return useMemo(
    () =>
      letterDocument({
        title,
        bodies: [withFieldNodes(body)],
        language,
        paper,
        paperSize: paper,
        layout,
        typeface,
        logoUri,
        signatureUri,
        footer,
      }),
    [title, body, language, paper, layout, typeface, logoUri, signatureUri, footer],
  );
}
