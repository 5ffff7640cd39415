import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/controls/Button';
import { choose } from '../../../../components/overlays/prompts';
import { Screen } from '../../../../components/layout/Screen';
import { useIsSplit } from '../../../../components/layout/useIsSplit';
import { useBackButton } from '../../../../hooks/useBackButton';
import { useAction } from '../../../../hooks/useAction';
import type { Database } from '../../../../db/database';
import { filledBody } from '../../../../documents/letters/filledLetter';
import { labelOf } from '../../../../domain/letters/fields';
import { meaningOf } from '../../../../domain/letters/fields/knownFields';
import { useSetting } from '../../../../redux/settings';
import { space } from '../../../../theme';
import { BesidePreview, LivePreview } from '../../components/LivePreview';
import { someOf } from '../../names';
import { useWriting, type Writing } from '../../writing';
import { FillFields } from './FillFields';
import { useAnswers } from './useAnswers';
import { useDiscardGuard } from './useDiscardGuard';

type Props<Result> = {
  title: string;
  actions?: ReactNode;
  source: Parameters<typeof useWriting>[0];
  applicationId: string | undefined;
  submitLabel: string;
  /** Stores the filled text. `company` is what the form holds for the addressee, if it asks. */
  onSubmit: (
    filled: Writing,
    company: string | undefined,
    database: Database,
  ) => Result | Promise<Result>;
  onDone: (result: Result) => void;
};

/** A form for a text's fields, with the page that it makes beside it or one press away. */
export function FillForm<Result>({
  source,
  applicationId,
  submitLabel,
  onSubmit,
  onDone,
  title,
  actions,
}: Props<Result>) {
  const { t } = useTranslation();
  const run = useAction();
  const paper = useSetting('defaultPaper');
  const split = useIsSplit();
  const [previewing, setPreviewing] = useState(false);
  const [busy, setBusy] = useState(false);
  const writing = useWriting(source);
  const answers = useAnswers(writing, applicationId);
  const release = useDiscardGuard(answers.hasTyped);
  const { body, language } = writing;
  const { values, missing } = answers;
  const filled = useMemo(
    () => ({ ...writing, body: filledBody(writing.body, { values, language, paper }, missing) }),
    [writing, values, language, paper, missing],
  );
  const previewOnly = previewing && !split;
  useBackButton(previewOnly, () => setPreviewing(false));

  async function submit(database: Database) {
    const detail = someOf(missing.map(labelOf));
    const gaps =
      missing.length === 0
        ? 'keep'
        : await choose(t('fill.missing'), [
            { value: 'keep', icon: 'code-slash-outline', label: t('fill.keep'), detail },
            { value: 'drop', icon: 'remove-circle-outline', label: t('fill.leaveOut') },
          ]);
    if (!gaps) return;
    const company = answers.fields.find(field => meaningOf(field) === 'company');
    const result = await onSubmit(
      gaps === 'keep'
        ? filled
        : { ...writing, body: filledBody(body, { values, language, paper }, []) },
      company && values.get(company.name)?.trim(),
      database,
    );
    release();
    onDone(result);
  }

  const submitButton = (
    <Button
      label={submitLabel}
      busy={busy}
      disabled={!answers.sources.data}
      onPress={() => {
        setBusy(true);
        run(database => submit(database).finally(() => setBusy(false)));
      }}
      style={!split && styles.button}
    />
  );
  const footer = (
    <View style={styles.buttons}>
      <Button
        kind="tinted"
        icon={previewing ? 'create-outline' : 'eye-outline'}
        label={previewing ? t('fields.title') : t('common.preview')}
        onPress={() => {
          Keyboard.dismiss();
          setPreviewing(!previewing);
        }}
        style={styles.button}
      />
      {submitButton}
    </View>
  );

  return (
    <Screen
      wide
      title={title}
      actions={
        <>
          {actions}
          {split && submitButton}
        </>
      }
      footer={!split && footer}
    >
      <BesidePreview writing={filled}>
        <View style={previewOnly ? styles.hidden : styles.fill}>
          <FillFields answers={answers} />
        </View>
        {previewOnly && <LivePreview writing={filled} />}
      </BesidePreview>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1, paddingHorizontal: space.sm },
});
