import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { Sheet } from '../../../components/overlays/Sheet';
import { Text } from '../../../components/layout/Text';
import { TextField } from '../../../components/controls/TextField';
import { acceptSuggestion, type Suggestion } from '../../../importers/pdf/fields/suggestions';
import type { RichText } from '../../../domain/richText/richText';
import { fonts, radius, space, useColors } from '../../../theme';

type Props = {
  visible: boolean;
  body: RichText;
  suggestions: Suggestion[];
  onChange: (body: RichText) => void;
  onDecline: (key: string) => void;
  onClose: () => void;
};

function Excerpt({ suggestion: { before, text, after } }: { suggestion: Suggestion }) {
  const colors = useColors();
  return (
    <View style={[styles.excerpt, { backgroundColor: colors.recessed }]}>
      <Text aria-live="polite" tone="quietOnFill">
        {before}
        <Text style={styles.found}>{text}</Text>
        {after}
      </Text>
    </View>
  );
}

/** Asks about one likely field after the other. */
export function SuggestionSheet({
  visible,
  body,
  suggestions,
  onChange,
  onDecline,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<{ key: string; label: string }>();
  const [current] = suggestions;
  const label = current && typed?.key === current.key ? typed.label : (current?.label ?? '');
  const valid = label.trim() !== '';
  const accept = () => {
    if (current && valid) onChange(acceptSuggestion(body, current, label));
  };

  return (
    <Sheet
      visible={visible}
      title={t('pdfImport.likelyFields')}
      onClose={onClose}
      footer={
        <View style={styles.buttons}>
          {current && (
            <Button
              kind="tinted"
              label={t('pdfImport.keep')}
              onPress={() => onDecline(current.key)}
              style={styles.button}
            />
          )}
          <Button
            label={t(current ? 'pdfImport.accept' : 'common.done')}
            disabled={current && !valid}
            onPress={current ? accept : onClose}
            style={styles.button}
          />
        </View>
      }
    >
      {current ? (
        <>
          <Text tone="quiet">{t('pdfImport.question', { count: suggestions.length })}</Text>
          <Excerpt suggestion={current} />
          <TextField
            label={t('pdfImport.label')}
            hint={t('pdfImport.places', { count: current.places })}
            error={valid ? undefined : t('validation.required')}
            value={label}
            maxLength={80}
            onChangeText={text => setTyped({ key: current.key, label: text })}
            onSubmitEditing={accept}
          />
        </>
      ) : (
        <Notice kind="success" message={t('pdfImport.reviewed')} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  excerpt: {
    minHeight: 72,
    justifyContent: 'center',
    padding: space.md,
    borderRadius: radius.card,
  },
  found: { fontFamily: fonts.bold },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
