import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { Notice } from '../../../components/feedback/Notice';
import type { Language } from '../../../domain/language';
import { pagesWithoutText } from '../../../importers/letter/letterDraft';
import { suggestFields } from '../../../importers/letter/suggestions';
import { space } from '../../../theme';
import { ChangesNotice, ChangesSheet, countChanges } from './ImportChanges';
import { LetterheadOffer } from './LetterheadOffer';
import type { ReviewProps } from './review';
import { SuggestionSheet } from './SuggestionSheet';

/** What an import leaves to the user: pages without text, guesses to check, and likely fields to confirm. */
export function ImportNotes({ language, ...props }: ReviewProps & { language: Language }) {
  const { t } = useTranslation();
  const { body, importReview: { names, declined = [], seen, logo, footer, hasRules } = {} } =
    props.template;
  const [sheet, setSheet] = useState<'fields' | 'changes'>();
  const [hidden, setHidden] = useState(false);
  // Typing does not search the body again; the sheets always work on the current text.
  const [searched, setSearched] = useState(body);
  if (sheet && searched !== body) setSearched(body);
  const found = useMemo(
    () => suggestFields(searched, language, names),
    [searched, language, names],
  );
  const suggestions = found.filter(({ key }) => !declined.includes(key));
  const scanned = pagesWithoutText(body);
  const changes = seen ? 0 : countChanges(props.template);
  function hide() {
    setHidden(true);
    if (hasRules)
      props.onChange({ importReview: { ...props.template.importReview, hasRules: undefined } });
  }
  const close = () => setSheet(undefined);

  return (
    <>
      {!hidden &&
        (scanned.length + changes + suggestions.length > 0 || !!(logo || footer || hasRules)) && (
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
              {hasRules && <Notice kind="warning" message={t('wordImport.rules')} />}
              {changes > 0 && <ChangesNotice template={{ ...props.template, body: searched }} />}
              {changes > 0 && (
                <Button
                  kind="tinted"
                  icon="eye-outline"
                  label={t('pdfImport.check', { count: changes })}
                  onPress={() => setSheet('changes')}
                />
              )}
              <LetterheadOffer {...props} />
              {suggestions.length > 0 && (
                <Button
                  kind="tinted"
                  icon="sparkles-outline"
                  label={t('pdfImport.review', { count: suggestions.length })}
                  onPress={() => setSheet('fields')}
                />
              )}
            </View>
            <IconButton icon="close" label={t('pdfImport.hide')} onPress={hide} />
          </View>
        )}
      {sheet === 'changes' && <ChangesSheet {...props} onClose={close} />}
      {sheet === 'fields' && (
        <SuggestionSheet {...props} suggestions={suggestions} onClose={close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  notes: { flex: 1, gap: space.sm },
});
