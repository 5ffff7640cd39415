import { useTranslation } from 'react-i18next';
import { DraftFallback, QueryState } from '../../components/feedback/LoadState';
import { Screen } from '../../components/layout/Screen';
import { useDraft } from '../../hooks/useDraft';
import type { ScreenProps } from '../../navigation/types';
import { useApplicationOfLetter } from '../../redux/queries/letters';
import { FillForm } from './templates/components/FillForm';

/** Fills the placeholders that a letter still has. */
export default function LetterFillScreen({ navigation, route }: ScreenProps<'LetterFill'>) {
  const { t } = useTranslation();
  const draft = useDraft('letters', route.params.id);
  const link = useApplicationOfLetter(route.params.id);
  if (!draft.value || !link.data) {
    return (
      <Screen title={t('letters.fillIn')}>
        {draft.value ? <QueryState query={link} /> : <DraftFallback draft={draft} />}
      </Screen>
    );
  }
  return (
    <FillForm
      title={t('letters.fillIn')}
      source={draft.value}
      applicationId={link.data.applicationId}
      submitLabel={t('common.done')}
      onSubmit={({ body }) => draft.update({ body })}
      onDone={() => navigation.goBack()}
    />
  );
}
