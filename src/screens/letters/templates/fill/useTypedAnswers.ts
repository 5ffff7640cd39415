import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { showError } from '../../../../components/feedback/notices';
import { useDatabase } from '../../../../hooks/useDatabase';
import { keepAnswers, readKeptAnswers } from '../../../../db/keptAnswers';

/** What the user types into a form. It outlives the app's being killed in the background, but not the form's closing. */
export function useTypedAnswers(form: string) {
  const { sql } = useDatabase();
  const [typed, setTyped] = useState<ReadonlyMap<string, string>>(new Map());
  const latest = useRef(typed);
  latest.current = typed;

  useEffect(() => {
    let kept = false;
    readKeptAnswers(sql, form).then(answers => {
      if (answers.length === 0) return;
      kept = true;
      setTyped(since => new Map([...answers, ...since]));
    }, showError);
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active' || latest.current.size === 0) return;
      kept = true;
      keepAnswers(sql, { form, answers: [...latest.current] }).catch(showError);
    });
    return () => {
      subscription.remove();
      // Android closes the screens of an app in the background without the user's doing.
      if (kept && AppState.currentState !== 'background')
        keepAnswers(sql, undefined).catch(showError);
    };
  }, [sql, form]);

  return [typed, setTyped] as const;
}
