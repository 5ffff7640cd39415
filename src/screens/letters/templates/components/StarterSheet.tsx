import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../../../components/layout/Icon';
import { Row } from '../../../../components/controls/Row';
import { Sheet } from '../../../../components/overlays/Sheet';
import type { Language } from '../../../../domain/language';
import { STARTERS, type Starter } from '../../../../documents/starters/starter';
import { useSetting } from '../../../../redux/settings';
import { space } from '../../../../theme';
import { LanguageChips } from '../../components/LanguageChips';

const ICONS: Record<Starter, IconName> = {
  coverExperienced: 'briefcase-outline',
  coverFirstJob: 'school-outline',
  thankYou: 'heart-outline',
  followUp: 'time-outline',
  resignation: 'exit-outline',
  reference: 'ribbon-outline',
  invoice: 'receipt-outline',
};

type Props = {
  onChoose: (starter: Starter | undefined, language: Language) => void;
  onClose: () => void;
};

/** Offers a blank template or a starter, in any language. */
export function StarterSheet({ onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const [language, setLanguage] = useState(useSetting('uiLanguage'));
  const choose = (starter?: Starter) => () => {
    onClose();
    onChoose(starter, language);
  };
  return (
    <Sheet visible flush title={t('templates.new')} onClose={onClose}>
      <View style={styles.languages}>
        <LanguageChips value={language} onChange={setLanguage} />
      </View>
      <Row icon="document-outline" label={t('templates.blank')} onPress={choose()} />
      {STARTERS.map(starter => (
        <Row
          key={starter}
          icon={ICONS[starter]}
          label={t(`starter.${starter}`)}
          onPress={choose(starter)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  languages: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
