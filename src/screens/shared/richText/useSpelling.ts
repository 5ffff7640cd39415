import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import type { Handlers } from '../../../bridge/contracts/channel';
import type { EditorApp, Spelling } from '../../../bridge/contracts/editorContract';
import { showNotice } from '../../../components/feedback/notices';
import { choose, type Choice } from '../../../components/overlays/prompts';
import { LANGUAGE_NAMES } from '../../../domain/language';
import { settingsChanged, useSetting } from '../../../redux/settings';
import { spellChecker } from '../../../services/platform/spellChecker';

const MOST_SUGGESTIONS = 5;

type SpellingHandlers = Pick<Handlers<EditorApp>, 'checkSpelling' | 'offerSuggestions'>;
type Answer = ReturnType<EditorApp['offerSuggestions']>;

/** Who checks an editor's spelling, and the answers to its page's questions. */
export function useSpelling(): { spelling: Spelling; handlers: SpellingHandlers } {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const language = useSetting('spellLanguage');
  const hintShown = useSetting('spellHintShown');
  const [spelling, setSpelling] = useState<Spelling>({ by: spellChecker ? 'nobody' : 'browser' });
  const [lacking, setLacking] = useState<typeof language>();

  useEffect(() => {
    let current = true;
    void spellChecker
      ?.hasDictionary(language)
      .catch(() => false)
      .then(found => {
        if (!current) return;
        setSpelling(found ? { by: 'device', language } : { by: 'nobody' });
        setLacking(found ? undefined : language);
      });
    return () => void (current = false);
  }, [language]);

  useEffect(() => {
    if (hintShown || lacking !== language) return;
    dispatch(settingsChanged({ spellHintShown: true }));
    showNotice(t('spelling.noDictionary', { language: LANGUAGE_NAMES[language] }));
  }, [dispatch, hintShown, lacking, language, t]);

  const handlers: SpellingHandlers = {
    checkSpelling: texts => spellChecker?.check(language, texts) ?? [],
    async offerSuggestions(word) {
      const words = (await spellChecker?.suggest(language, word).catch(() => [])) ?? [];
      const choices: Choice<Answer>[] = words
        .slice(0, MOST_SUGGESTIONS)
        .map(replacement => ({ label: replacement, value: { replacement } }));
      const title = t(choices.length > 0 ? 'spelling.suggestions' : 'spelling.none', { word });
      const ignore = {
        label: t('spelling.ignore'),
        icon: 'eye-off-outline',
        value: 'ignore',
      } as const;
      return choose(title, [...choices, ignore]);
    },
  };
  return { spelling, handlers };
}
