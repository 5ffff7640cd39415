import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { choose, type Choice } from '../../components/prompts';
import { useAction } from '../../context/useAction';
import type { Database } from '../../db/database';
import { createLetter, fillSources, type LetterSource } from '../../db/repositories/letters';
import { defaultCoverLetterId, listTemplates } from '../../db/repositories/templates';
import { LANGUAGE_NAMES } from '../../domain/language';
import { richTextOf } from '../../domain/richText';
import { CATEGORIES } from '../../domain/templateCategory';
import type { Navigation } from '../../navigation/types';
import { useSetting } from '../../redux/settings';

/**
 * Starts an application's cover letter from the default template, or else from one that the user picks.
 * With `change` it always asks, and the result takes the place of the current screen.
 */
export function useCoverLetterStart(): (
  applicationId: string,
  options?: { change: boolean },
) => void {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const run = useAction();
  const uiLanguage = useSetting('uiLanguage');

  async function start(database: Database, applicationId: string, change: boolean) {
    const { application, resume } = await fillSources(database, { applicationId });
    const language = resume?.language ?? uiLanguage;
    const ask = async () => {
      const templates = await listTemplates(database, { category: CATEGORIES.coverLetter });
      return choose<LetterSource | 'blank'>(t('letters.startFrom'), [
        ...templates.map(({ id, name }): Choice<LetterSource> => ({
          label: name,
          icon: 'document-text-outline',
          value: { templateId: id },
        })),
        ...(['coverExperienced', 'coverFirstJob'] as const).map(
          (starter): Choice<LetterSource> => ({
            label: t(`starter.${starter}`),
            detail: LANGUAGE_NAMES[language],
            icon: 'sparkles-outline',
            value: { starter, language },
          }),
        ),
        { label: t('templates.blank'), icon: 'document-outline', value: 'blank' },
      ]);
    };
    const templateId = change ? undefined : await defaultCoverLetterId(database);
    const source = templateId ? { templateId } : await ask();
    const go = change ? StackActions.replace : StackActions.push;
    if (source === 'blank') {
      const title = [application?.company, application?.role].filter(Boolean).join(' – ');
      const id = await createLetter(database, {
        title,
        body: richTextOf(''),
        language,
        applicationId,
      });
      navigation.dispatch(go('LetterEditor', { id }));
    } else if (source) navigation.dispatch(go('TemplateFill', { source, applicationId }));
  }

  return (applicationId, options) =>
    run(database => start(database, applicationId, !!options?.change));
}
