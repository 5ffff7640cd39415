import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { TextField } from '../../../components/controls/TextField';
import { safeHref } from '../../../domain/links';
import { useCommandSheet, type CommandSheetProps } from './useCommandSheet';

export function LinkSheet({ href, ...props }: CommandSheetProps & { href?: string }) {
  const { t } = useTranslation();
  const { overlay, finish } = useCommandSheet(props);
  const [typed, setTyped] = useState(href ?? '');
  const [refused, setRefused] = useState(false);
  const apply = () => {
    const address = safeHref(typed);
    if (address) finish({ name: 'link', href: address, text: typed.trim() });
    else setRefused(true);
  };
  return (
    <Sheet {...overlay} title={t('editor.link')}>
      <TextField
        label={t('editor.linkAddress')}
        value={typed}
        error={refused && !safeHref(typed) ? t('editor.linkInvalid') : undefined}
        onChangeText={setTyped}
        onSubmitEditing={apply}
        submitBehavior="submit"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <Button label={t('editor.linkApply')} onPress={apply} />
      {href !== undefined && (
        <Button
          kind="plain"
          label={t('editor.linkRemove')}
          onPress={() => finish({ name: 'unlink' })}
        />
      )}
    </Sheet>
  );
}
