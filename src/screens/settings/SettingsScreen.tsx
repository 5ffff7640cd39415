import { format } from 'date-fns/format';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useDispatch } from 'react-redux';
import { RowGroup } from '../../components/controls/Row';
import { FormScreen } from '../../components/layout/Screen';
import { LANGUAGE_CHOICES } from '../../domain/language';
import { PAPERS } from '../../domain/paper';
import { DATE_FORMATS, type Settings } from '../../domain/settings';
import type { ScreenProps } from '../../navigation/types';
import { settingsChanged, useSetting } from '../../redux/settings';
import { AccountRow } from './account/components/AccountRow';
import { BackupRows } from './components/BackupRows';
import { ChoiceRow } from './components/ChoiceRow';

export default function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const scroller = useRef<ScrollView>(null);
  const change = (settings: Partial<Settings>) => dispatch(settingsChanged(settings));
  // On New Year's Eve nobody can take the day for the month.
  const sampleDay = new Date(new Date().getFullYear(), 11, 31);
  return (
    <FormScreen root title={t('tab.settings')} scrollRef={scroller}>
      <RowGroup title={t('settings.general')}>
        <ChoiceRow
          label={t('settings.uiLanguage')}
          icon="language-outline"
          choices={LANGUAGE_CHOICES}
          value={useSetting('uiLanguage')}
          onChange={uiLanguage => change({ uiLanguage })}
        />
        <ChoiceRow
          label={t('settings.dateFormat')}
          icon="calendar-outline"
          choices={DATE_FORMATS.map(value => ({
            value,
            label: value === 'auto' ? t('settings.dateFormatAuto') : format(sampleDay, value),
          }))}
          value={useSetting('dateFormat')}
          onChange={dateFormat => change({ dateFormat })}
        />
        <ChoiceRow
          label={t('settings.defaultPaper')}
          icon="document-outline"
          choices={PAPERS.map(value => ({ value, label: t(`paper.${value}`) }))}
          value={useSetting('defaultPaper')}
          onChange={defaultPaper => change({ defaultPaper })}
        />
        <ChoiceRow
          label={t('settings.spellLanguage')}
          icon="text-outline"
          choices={LANGUAGE_CHOICES}
          value={useSetting('spellLanguage')}
          onChange={spellLanguage => change({ spellLanguage })}
        />
      </RowGroup>
      <BackupRows onOutcomeShown={() => scroller.current?.scrollToEnd({ animated: false })} />
      <RowGroup title={t('settings.sync')}>
        <AccountRow onPress={() => navigation.navigate('Account')} />
      </RowGroup>
    </FormScreen>
  );
}
