import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../../components/controls/Row';
import { formatOf } from '../../../domain/resume/format';
import type { Navigation } from '../../../navigation/types';
import { useSetting } from '../../../redux/settings';
import type { ReadyResume } from '../editor/useResumeDraft';

export function FormatCard({ draft }: { draft: ReadyResume }) {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const format = formatOf(draft.value, useSetting('uiLanguage'));
  return (
    <RowGroup>
      <Row
        chevron
        icon="globe-outline"
        label={t('format.label')}
        detail={
          draft.errors.statedDate
            ? t('resume.unfinishedField', { name: t('format.date') })
            : t(`format.summary.${format}`)
        }
        onPress={() => navigation.navigate('FormatForm')}
      />
    </RowGroup>
  );
}
