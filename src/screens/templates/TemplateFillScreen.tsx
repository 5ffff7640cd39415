import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { DraftState } from '../../components/LoadState';
import { Screen } from '../../components/Screen';
import { createLetter } from '../../db/repositories/letters';
import type { ScreenProps } from '../../navigation/types';
import { useSourceTemplate } from '../../redux/queries/letters';
import { useCoverLetterStart } from '../letters/useCoverLetterStart';
import { FillForm } from './components/FillForm';

export default function TemplateFillScreen({ navigation, route }: ScreenProps<'TemplateFill'>) {
  const { t } = useTranslation();
  const { source, applicationId } = route.params;
  const { data: template, error, refetch } = useSourceTemplate(source);
  const startCoverLetter = useCoverLetterStart();
  if (!template) {
    return (
      <Screen title={t('templates.template')}>
        <DraftState
          draft={{ status: template === null ? 'missing' : 'loading', error, reload: refetch }}
        />
      </Screen>
    );
  }
  const { id: templateId, name } = template;
  return (
    <FillForm
      title={name}
      actions={
        applicationId ? (
          <IconButton
            icon="swap-horizontal"
            label={t('letters.changeTemplate')}
            onPress={() => startCoverLetter(applicationId, { change: true })}
          />
        ) : (
          templateId && (
            <IconButton
              icon="create-outline"
              label={t('common.edit')}
              onPress={() => navigation.navigate('TemplateEditor', { id: templateId })}
            />
          )
        )
      }
      source={template}
      applicationId={applicationId}
      submitLabel={t('fill.create')}
      onSubmit={(filled, company, database) =>
        createLetter(database, {
          ...filled,
          title: company ? `${name} – ${company}` : name,
          templateId,
          applicationId,
        })
      }
      onDone={id => navigation.replace('LetterEditor', { id })}
    />
  );
}
