import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { Notice } from '../../../components/feedback/Notice';
import { languageOf } from '../../../domain/language';
import { pagesWithoutText } from '../../../importers/pdf/draft';
import { suggestFields } from '../../../importers/pdf/fields/suggestions';
import type { RichText } from '../../../domain/richText/richText';
import { space } from '../../../theme';
import { SuggestionSheet } from './SuggestionSheet';

type Props = { body: RichText; language?: string; onChange: (body: RichText) => void };

/** What an import leaves to the user: pages without text, and likely fields to confirm. */
export function FieldSuggestions({ body, language, onChange }: Props) {
  const { t, i18n } = useTranslation();
  const [reviewing, setReviewing] = useState(false);
  const [hidden, setHidden] = useState(false);
  const [declined, setDeclined] = useState<readonly string[]>([]);
  const labelLanguage = languageOf(language ?? i18n.language);
  // Typing does not search the body again; the sheet always works on the current text.
  const [searched, setSearched] = useState(body);
  if (reviewing && searched !== body) setSearched(body);
  const found = useMemo(() => suggestFields(searched, labelLanguage), [searched, labelLanguage]);
  const suggestions = found.filter(({ key }) => !declined.includes(key));
  const scanned = pagesWithoutText(body);

  return (
    <>
      {!hidden && scanned.length + suggestions.length > 0 && (
        <View style={styles.strip}>
          <View style={styles.notes}>
            {scanned.length > 0 && (
              <Notice
                kind="warning"
                message={t('pdfImport.scanned', {
                  count: scanned.length,
                  pages: scanned.join(', '),
                })}
              />
            )}
            {suggestions.length > 0 && (
              <Button
                kind="tinted"
                icon="sparkles-outline"
                label={t('pdfImport.review', { count: suggestions.length })}
                onPress={() => setReviewing(true)}
              />
            )}
          </View>
          <IconButton icon="close" label={t('pdfImport.hide')} onPress={() => setHidden(true)} />
        </View>
      )}
      <SuggestionSheet
        visible={reviewing}
        body={body}
        suggestions={suggestions}
        onChange={onChange}
        onDecline={key => setDeclined([...declined, key])}
        onClose={() => setReviewing(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  notes: { flex: 1, gap: space.sm },
});
