import { useMemo, useState } from 'react';
import { answersOf, neededFields } from '../../../../documents/letters/filledLetter';
import { calendarDay, dateParts } from '../../../../domain/dates/calendarDate';
import type { Language } from '../../../../domain/language';
import { listFields, type TemplateField } from '../../../../domain/letters/fields';
import { kindOf, meaningOf } from '../../../../domain/letters/fields/knownFields';
import { suggestedValues } from '../../../../domain/letters/fields/suggestedValues';
import type { Filling } from '../../../../domain/records/letter';
import type { RichText } from '../../../../domain/richText/richText';
import { useFillSources } from '../../../../redux/queries/letters';
import { useTypedAnswers } from './useTypedAnswers';

export const isAboutSender = (field: TemplateField, language: Language) =>
  !!meaningOf(field, language)?.startsWith('sender_');

/** Words such as "as soon as possible" may stand for a date. What has digits must be one. */
const isWrongDate = (value = '') => /\p{Nd}/u.test(value) && !dateParts(value);

interface Form {
  body: RichText;
  language: Language;
  /** Given when a letter is filled again. */
  filling: Filling | undefined;
  applicationId: string | undefined;
}

/** A fill-in form's values: what the user typed, over the letter's earlier answers, over what fills itself. */
export function useAnswers({ body, language, filling, applicationId }: Form) {
  const [resumeId, setResumeId] = useState<string>();
  const sources = useFillSources({ applicationId, resumeId });
  const { application, resume } = sources.data ?? {};
  const fields = useMemo(() => listFields(body), [body]);
  const senderNames = useMemo(
    () => new Set(fields.filter(field => isAboutSender(field, language)).map(({ name }) => name)),
    [fields, language],
  );
  const [typed, setTyped] = useTypedAnswers(
    JSON.stringify([applicationId, ...fields.map(({ name }) => name)]),
  );
  const values = useMemo(() => {
    const today = calendarDay(Date.now());
    return new Map([
      ...suggestedValues(fields, { today, language, application, personal: resume?.personal }),
      ...[...answersOf(filling)].filter(([name]) => !(resumeId && senderNames.has(name))),
      ...typed,
    ]);
  }, [fields, language, application, resume, filling, resumeId, senderNames, typed]);
  const needed = useMemo(() => neededFields(body, language), [body, language]);
  const gaps = useMemo(() => {
    const isEmpty = ({ name }: TemplateField) => !values.get(name)?.trim();
    return {
      missing: needed.filter(isEmpty),
      empty: fields.filter(field => isEmpty(field) && !field.fallback),
      wrong: fields.filter(
        field => kindOf(field, language) === 'date' && isWrongDate(values.get(field.name)),
      ),
    };
  }, [needed, fields, language, values]);
  return {
    ...gaps,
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
