import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { choose } from '../../../components/overlays/prompts';
import { Row, RowGroup } from '../../../components/controls/Row';
import type { Content } from '../../../domain/records/kinds';
import type { Navigation } from '../../../navigation/types';
import { useLinkedLetter } from '../../../redux/queries/applications';
import { useResumeList } from '../../../redux/queries/resumes';

type Props = {
  application: Content<'applications'>;
  onResumeChange: (resumeId: string | undefined) => void;
  onCreateLetter: () => void;
};

export function LinkedDocuments({ application, onResumeChange, onCreateLetter }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const resumes = useResumeList().data;
  const letter = useLinkedLetter({ id: application.letterId }).data;
  const linked = resumes?.find(({ id }) => id === application.resumeId);

  const pickResume = async () => {
    const chosen = await choose<{ id?: string }>(t('application.resume'), [
      {
        value: {},
        label: t('application.noResume'),
        detail: resumes?.length === 0 ? t('application.noResumesYet') : undefined,
        selected: !linked,
      },
      ...(resumes ?? []).map(resume => ({
        value: resume,
        label: resume.title,
        detail: resume.targetPosition,
        selected: resume === linked,
      })),
    ]);
    if (chosen) onResumeChange(chosen.id);
  };

  return (
    <RowGroup title={t('application.documents')}>
      <Row
        label={t('application.resume')}
        detail={linked?.title ?? t('application.noResume')}
        icon="document-text-outline"
        chevron
        onPress={() => void pickResume()}
      />
      {letter ? (
        <Row
          label={t('application.openLetter')}
          detail={letter.title}
          icon="mail-outline"
          chevron
          onPress={() => navigation.navigate('LetterEditor', { id: letter.id })}
        />
      ) : (
        <Row
          label={t('application.createLetter')}
          icon="add"
          disabled={letter === undefined}
          onPress={onCreateLetter}
        />
      )}
    </RowGroup>
  );
}
