import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import type { Navigation } from '../../../navigation/types';
import { space } from '../../../theme';
import { ImportPdfButton } from '../pdfImport/ImportPdfButton';

/** Import PDF and Mail merge, which the letter list and the template manager both offer. */
export function LetterTools() {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  return (
    <View style={styles.tools}>
      <ImportPdfButton style={styles.tool} />
      <Button
        kind="tinted"
        icon="people-outline"
        label={t('merge.title')}
        onPress={() => navigation.navigate('MailMerge')}
        style={styles.tool}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', gap: space.sm },
  tool: { flex: 1, paddingHorizontal: 6 },
});
