import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { Dialog } from './Dialog';
import type { IconName } from '../layout/Icon';
import { Row, type RowProps } from '../controls/Row';
import { Sheet } from './Sheet';

export type Choice<Value> = Omit<RowProps, 'onPress'> & { value: Value };

type Question = {
  title: string;
  message?: string;
  confirmLabel: string;
  icon?: IconName;
  danger?: boolean;
};
type Menu = { title: string; choices: readonly Choice<unknown>[] };
type Prompt = (Question | Menu) & { id: number; resolve: (answer: unknown) => void };

let waiting: readonly Prompt[] = [];
let count = 0;
let notify: (() => void) | undefined;

function setWaiting(prompts: readonly Prompt[]) {
  waiting = prompts;
  notify?.();
}

function subscribe(listener: () => void) {
  notify = listener;
  return () => (notify = undefined);
}

const ask = (prompt: Question | Menu) =>
  new Promise(resolve => setWaiting([...waiting, { ...prompt, id: ++count, resolve }]));

/** Asks before something that is hard to take back. Resolves once the dialog has gone. */
export async function confirm(question: Question): Promise<boolean> {
  return (await ask(question)) === true;
}

/** Offers a short list in a sheet. Resolves once the sheet has gone, with nothing when it was dismissed. */
export function choose<Value>(
  title: string,
  choices: readonly Choice<Value>[],
): Promise<Value | undefined> {
  return ask({ title, choices }) as Promise<Value | undefined>;
}

/** A sheet of commands; runs the one that is pressed. */
export function showMenu(title: string, items: readonly RowProps[]): void {
  void choose(
    title,
    items.map(item => ({ ...item, value: item.onPress })),
  ).then(command => command?.());
}

function PromptView({ prompt }: { prompt: Prompt }) {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState<{ value?: unknown }>();
  const overlay = {
    title: prompt.title,
    visible: !answer,
    onClose: () => setAnswer({}),
    onGone() {
      setWaiting(waiting.filter(other => other !== prompt));
      prompt.resolve(answer?.value);
    },
  };
  if ('choices' in prompt) {
    return (
      <Sheet {...overlay} flush>
        {prompt.choices.map(({ value, ...row }, index) => (
          <Row key={index} {...row} onPress={() => setAnswer({ value })} />
        ))}
      </Sheet>
    );
  }
  const {
    message,
    confirmLabel,
    danger,
    icon = danger ? 'trash-outline' : 'help-circle-outline',
  } = prompt;
  return (
    <Dialog {...overlay} icon={icon} message={message} danger={danger}>
      <Button
        kind={danger ? 'danger' : 'filled'}
        label={confirmLabel}
        onPress={() => setAnswer({ value: true })}
      />
      <Button kind="plain" label={t('common.cancel')} onPress={overlay.onClose} />
    </Dialog>
  );
}

export function PromptHost() {
  const prompt = useSyncExternalStore(subscribe, () => waiting[0]);
  return prompt ? <PromptView key={prompt.id} prompt={prompt} /> : null;
}
