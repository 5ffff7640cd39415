import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import type { Navigation } from '../../../navigation/types';
import { space } from '../../../theme';
import { ImportButton } from '../pdfImport/ImportButton';

/** Import PDF and Mail merge, which the letter list and the template manager both offer. A third tool takes the room of the icons. */
export function LetterTools({ withWord }: { withWord?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const style = withWord ? styles.narrow : styles.tool;
  return (
    <View style={[styles.tools, withWord && styles.wrap]}>
      <ImportButton
        format="pdf"
        icon={withWord ? undefined : 'document-attach-outline'}
        style={style}
      />
      {withWord && <ImportButton format="word" style={style} />}
      <Button
        kind="tinted"
        icon={withWord ? undefined : 'people-outline'}
        label={t('merge.title')}
        onPress={() => navigation.navigate('MailMerge')}
        style={style}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
  narrow: { flexGrow: 1, paddingHorizontal: 6 },
  tool: { flex: 1, paddingHorizontal: 6 },
});
