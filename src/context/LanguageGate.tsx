import { useEffect, useState, type ReactNode } from 'react';
import { showError } from '../components/feedback/notices';
import { switchLanguage } from '../i18n';
import { useSetting } from '../redux/settings';
import { declareLanguage } from '../services/platform/pageLanguage';

/** Loads the interface language's strings, and no other's, before the app shows. */
export function LanguageGate({ children }: { children: ReactNode }) {
  const language = useSetting('uiLanguage');
  const [loaded, setLoaded] = useState(false);
  useEffect(() => {
    declareLanguage(language);
    switchLanguage(language).then(() => setLoaded(true), showError);
  }, [language]);
  return loaded ? children : null;
}
