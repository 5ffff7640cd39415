import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  answersOf,
  neededFields,
  printedAnswers,
} from '../../../../documents/letters/filledLetter';
import { calendarDay } from '../../../../domain/dates/calendarDate';
import type { Language } from '../../../../domain/language';
import { listFields } from '../../../../domain/letters/fields';
import { emptyInputs, mistakesIn } from '../../../../domain/letters/fields/gaps';
import {
  groupOf,
  inputsOf,
  isGreetingPart,
  startingSwitches,
} from '../../../../domain/letters/fields/inputs';
import { suggestedValues } from '../../../../domain/letters/fields/suggestedValues';
import type { Paper } from '../../../../domain/paper';
import type { Filling } from '../../../../domain/records/letter';
import type { RichText } from '../../../../domain/richText/richText';
import { useFillSources } from '../../../../redux/queries/letters';
import { useTypedAnswers } from './useTypedAnswers';

interface Form {
  body: RichText;
  language: Language;
  paper: Paper;
  /** Given when a letter is filled again. */
  filling: Filling | undefined;
  applicationId: string | undefined;
}

/** A fill-in form's values: what the user typed, over the letter's earlier answers, over what fills itself. */
export function useAnswers({ body, language, paper, filling, applicationId }: Form) {
  const { t } = useTranslation();
  const [resumeId, setResumeId] = useState<string>();
  const sources = useFillSources({ applicationId, resumeId });
  const { application, resume } = sources.data ?? {};
  const fields = useMemo(() => listFields(body), [body]);
  const senderNames = useMemo(
    () =>
      new Set(
        fields.filter(field => groupOf(field, language) === 'sender').map(({ name }) => name),
      ),
    [fields, language],
  );
  const [typed, setTyped] = useTypedAnswers(
    JSON.stringify([applicationId, ...fields.map(({ name }) => name)]),
  );
  const values = useMemo(() => {
    const today = calendarDay(Date.now());
    return new Map([
      ...startingSwitches(fields, language),
      ...suggestedValues(fields, { today, language, application, personal: resume?.personal }),
      ...[...answersOf(filling)].filter(([name]) => !(resumeId && senderNames.has(name))),
      ...typed,
    ]);
  }, [fields, language, application, resume, filling, resumeId, senderNames, typed]);
  const inputs = useMemo(
    () => inputsOf(body, language).filter(input => !isGreetingPart(input)),
    [body, language],
  );
  const outcome = useMemo(() => {
    const empty = emptyInputs(inputs, values);
    const mistakes = mistakesIn(inputs, values, language);
    const { texts, rows } = printedAnswers(fields, values, { language, paper });
    const needed = new Set(neededFields(body, language, texts).map(({ name }) => name));
    return {
      texts,
      rows,
      empty,
      mistakes,
      missing: empty.filter(({ name }) => needed.has(name)),
      errors: new Map(mistakes.map(({ key, reason }) => [key, t(`validation.${reason}`)])),
    };
  }, [body, inputs, fields, language, paper, values, t]);
  return {
    ...outcome,
    inputs,
    language,
    sources,
    fields,
    values,
    hasTyped: [...typed.values()].some(Boolean),
    answer: (name: string, value: string) => setTyped(before => new Map(before).set(name, value)),
    takeSenderFrom(id: string) {
      setResumeId(id);
      setTyped(before => new Map([...before].filter(([name]) => !senderNames.has(name))));
    },
  };
}

export type Answers = ReturnType<typeof useAnswers>;
