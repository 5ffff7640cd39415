import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import type { Navigation } from '../../../navigation/types';
import { space } from '../../../theme';
import { ImportPdfButton } from '../../pdfImport/ImportPdfButton';

/** Import PDF and Mail merge, which the letter list and the template manager both offer. */
export function LetterTools({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  return (
    <View style={styles.tools}>
      {children}
      <ImportPdfButton style={styles.tool} />
      <Button
        kind="tinted"
        icon="people-outline"
        label={t('letters.mailMerge')}
        onPress={() => navigation.navigate('MailMerge')}
        style={styles.tool}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tool: { flexGrow: 1, paddingHorizontal: 12 },
});

export const toolStyle = styles.tool;
