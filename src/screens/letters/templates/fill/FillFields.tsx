import { partition } from 'es-toolkit/array';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { QueryState } from '../../../../components/feedback/LoadState';
import { Notice } from '../../../../components/feedback/Notice';
import { choose } from '../../../../components/overlays/prompts';
import { Row, RowGroup } from '../../../../components/controls/Row';
import { ScrollContent } from '../../../../components/layout/Screen';
import { Text } from '../../../../components/layout/Text';
import { labelOf, type TemplateField } from '../../../../domain/letters/fields';
import { someOf } from '../../names';
import { FieldInput } from './FieldInput';
import { isAboutSender, type useAnswers } from './useAnswers';

type Props = { answers: ReturnType<typeof useAnswers>; changedByHand: TemplateField[] };

/** One input for each field: first what changes with every letter, then the sender. */
export function FillFields({ answers, changedByHand }: Props) {
  const { t } = useTranslation();
  const { sources, fields, values, missing, wrong, language } = answers;
  const inputs = useRef(new Map<string, TextInput | null>());
  const needed = new Set(missing.map(({ name }) => name));
  const [aboutLetter, aboutSender] = useMemo(
    () => partition(fields, field => !isAboutSender(field, language)),
    [fields, language],
  );
  if (!sources.data) return <QueryState query={sources} />;
  const { resume, resumes } = sources.data;

  async function chooseResume() {
    const id = await choose(
      t('fill.fromResume'),
      resumes.map(other => ({
        value: other.id,
        label: other.title,
        selected: other.id === resume?.id,
      })),
    );
    if (id) answers.takeSenderFrom(id);
  }

  function focusAfter(field: TemplateField) {
    const order = [...aboutLetter, ...aboutSender];
    inputs.current.get(order[order.indexOf(field) + 1]?.name ?? '')?.focus();
  }

  const input = (field: TemplateField) => (
    <FieldInput
      key={field.name}
      ref={element => void inputs.current.set(field.name, element)}
      field={field}
      language={language}
      error={wrong.includes(field) ? t('validation.date') : undefined}
      value={values.get(field.name) ?? ''}
      optional={!needed.has(field.name)}
      onChange={value => answers.answer(field.name, value)}
      onNext={() => focusAfter(field)}
    />
  );

  return (
    <ScrollContent>
      {changedByHand.length > 0 && (
        <Notice message={t('fill.changedByHand', { names: someOf(changedByHand.map(labelOf)) })} />
      )}
      {fields.length === 0 && <Notice message={t('fill.noFields')} />}
      {aboutLetter.map(input)}
      {aboutSender.length > 0 && (
        <>
          <Text role="heading" aria-level={2} variant="section">
            {t('fill.sender')}
          </Text>
          {resume ? (
            <RowGroup>
              <Row
                icon="person-outline"
                label={t('fill.fromResume')}
                detail={resume.title}
                chevron
                onPress={() => void chooseResume()}
              />
            </RowGroup>
          ) : (
            <Text tone="quiet">{t('fill.noResume')}</Text>
          )}
          {aboutSender.map(input)}
        </>
      )}
    </ScrollContent>
  );
}
