import { useMemo, useState } from 'react';
import { neededFields } from '../../../../documents/letters/filledLetter';
import { calendarDay } from '../../../../domain/dates/calendarDate';
import { listFields, type TemplateField } from '../../../../domain/letters/fields';
import { meaningOf } from '../../../../domain/letters/fields/knownFields';
import { suggestedValues } from '../../../../domain/letters/fields/suggestedValues';
import { useFillSources } from '../../../../redux/queries/letters';
import type { Writing } from '../../writing';
import { useTypedAnswers } from './useTypedAnswers';

export const isAboutSender = (field: TemplateField) => !!meaningOf(field)?.startsWith('sender_');

/** A fill-in form's values: what the user typed, over what fills itself. */
export function useAnswers({ body, language }: Writing, applicationId: string | undefined) {
  const [resumeId, setResumeId] = useState<string>();
  const sources = useFillSources({ applicationId, resumeId });
  const { application, resume } = sources.data ?? {};
  const fields = useMemo(() => listFields(body), [body]);
  const [typed, setTyped] = useTypedAnswers(
    JSON.stringify([applicationId, ...fields.map(({ name }) => name)]),
  );
  const values = useMemo(() => {
    const today = calendarDay(Date.now());
    return new Map([
      ...suggestedValues(fields, { today, language, application, personal: resume?.personal }),
      ...typed,
    ]);
  }, [fields, language, application, resume, typed]);
  const needed = useMemo(() => neededFields(body), [body]);
  const missing = useMemo(
    () => needed.filter(({ name }) => !values.get(name)?.trim()),
    [needed, values],
  );
  return {
    missing,
    sources,
    fields,
    values,
    hasTyped: [...typed.values()].some(Boolean),
    answer: (name: string, value: string) => setTyped(before => new Map(before).set(name, value)),
    takeSenderFrom(id: string) {
      const names = new Set(fields.filter(isAboutSender).map(({ name }) => name));
      setResumeId(id);
      setTyped(before => new Map([...before].filter(([name]) => !names.has(name))));
    },
  };
}
