import { useTranslation } from 'react-i18next';
import { QueryState } from '../../../components/feedback/LoadState';
import { Screen } from '../../../components/layout/Screen';
import type { ScreenProps } from '../../../navigation/types';
import { useTemplate } from '../../../redux/queries/templates';
import { MergeJob } from './components/MergeJob';
import { TemplateChoice } from './components/TemplateChoice';
import { useMergeChoices } from './useMergeChoices';

export default function MailMergeScreen({ route, navigation }: ScreenProps<'MailMerge'>) {
  const { t } = useTranslation();
  const templateId = route.params?.templateId;
  const query = useTemplate(templateId);
  const choices = useMergeChoices();
  const choose = (id?: string) => navigation.setParams({ templateId: id });
  if (!templateId)
    return (
      <TemplateChoice
        onChoose={choose}
        onStarters={() => navigation.navigate('Gallery', { makes: 'merge' })}
        onManage={() => navigation.popTo('TemplateManager')}
      />
    );
  if (query.data?.id === templateId)
    return (
      <MergeJob
        key={templateId}
        template={query.data}
        choices={choices}
        onChangeTemplate={() => choose()}
      />
    );
  return (
    <Screen title={t('merge.title')}>
      <QueryState query={query} />
    </Screen>
  );
}
