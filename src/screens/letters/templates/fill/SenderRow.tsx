import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../../../components/controls/Row';
import { Text } from '../../../../components/layout/Text';
import { choose } from '../../../../components/overlays/prompts';
import type { Answers } from './useAnswers';

/** Where the sender's details come from. */
export function SenderRow({ answers }: { answers: Answers }) {
  const { t } = useTranslation();
  const { resume, resumes = [] } = answers.sources.data ?? {};
  if (!resume) return <Text tone="quiet">{t('fill.noResume')}</Text>;

  async function chooseResume() {
    const id = await choose(
      t('fill.fromResume'),
      resumes.map(other => ({
        value: other.id,
        label: other.title,
        selected: other.id === resume?.id,
      })),
    );
    if (id) answers.takeSenderFrom(id);
  }

  return (
    <RowGroup>
      <Row
        icon="person-outline"
        label={t('fill.fromResume')}
        detail={resume.title}
        chevron
        onPress={() => void chooseResume()}
      />
    </RowGroup>
  );
}
