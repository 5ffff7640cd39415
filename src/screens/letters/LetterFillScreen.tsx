import { useTranslation } from 'react-i18next';
import { DraftFallback, QueryState } from '../../components/feedback/LoadState';
import { offerUndo } from '../../components/feedback/notices';
import { Screen } from '../../components/layout/Screen';
import { useAction } from '../../hooks/useAction';
import { useDraft } from '../../hooks/useDraft';
import { updateWithDraft } from '../../db/drafts';
import type { ScreenProps } from '../../navigation/types';
import { useApplicationOfLetter } from '../../redux/queries/letters';
import { FillForm } from './templates/fill/FillForm';

/** Fills the placeholders that a letter still has, and changes its earlier answers. */
export default function LetterFillScreen({ navigation, route }: ScreenProps<'LetterFill'>) {
  const { t } = useTranslation();
  const draft = useDraft('letters', route.params.id);
  const run = useAction();
  const link = useApplicationOfLetter(route.params.id);
  if (!draft.value || !link.data) {
    return (
      <Screen title={t('letters.fillIn')}>
        {draft.value ? <QueryState query={link} /> : <DraftFallback draft={draft} />}
      </Screen>
    );
  }
  const { id, body, filling } = draft.value;
  const undo = () =>
    run(database =>
      database.write(change => updateWithDraft(change, 'letters', id, { body, filling })),
    );
  return (
    <FillForm
      title={t('letters.fillIn')}
      source={draft.value}
      applicationId={link.data.applicationId}
      submitLabel={t('common.done')}
      onSubmit={filled => draft.update({ body: filled.body, filling: filled.filling })}
      onDone={() => {
        navigation.goBack();
        offerUndo(t('letters.filledIn'), undo);
      }}
    />
  );
}
