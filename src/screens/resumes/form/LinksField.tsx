import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { Field, type FieldProps } from '../../../components/controls/Field';
import { IconButton } from '../../../components/controls/IconButton';
import { offerUndo } from '../../../components/feedback/notices';
import { useOpenDraft } from '../../../hooks/useDraft';
import type { Personal } from '../../../domain/records/resume';
import { space, useColors } from '../../../theme';
import { useResumeEditor } from '../editor/editorContext';
import { LineField, nextKey } from './textFields';

type Link = NonNullable<Personal['links']>[number];

type LinkProps = {
  link: Link;
  number: number;
  autoFocus: boolean;
  onChange: (link: Link) => void;
  onRemove: () => void;
};

function LinkCard({ link, number, autoFocus, onChange, onRemove }: LinkProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const address = useRef<TextInput>(null);
  return (
    <Card style={styles.list}>
      <LineField
        {...nextKey(() => address.current?.focus())}
        label={t('personal.linkLabel', { number })}
        placeholder={t('personal.linkExample')}
        keyboard="name"
        autoFocus={autoFocus}
        value={link.label}
        onChange={label => onChange({ ...link, label })}
        trailing={
          <IconButton
            icon="trash-outline"
            label={t('personal.removeLink', { number })}
            color={colors.quiet}
            onPress={onRemove}
          />
        }
      />
      <LineField
        ref={address}
        label={t('personal.linkAddress', { number })}
        keyboard="url"
        enterKeyHint="done"
        value={link.url}
        onChange={url => onChange({ ...link, url })}
      />
    </Card>
  );
}

type Props = FieldProps & { value: Link[] | undefined; onChange: (links: Link[]) => void };

export function LinksField({ value = [], onChange, ...field }: Props) {
  const { t } = useTranslation();
  const draft = useOpenDraft('resumes', useResumeEditor().resumeId);
  const [adding, setAdding] = useState(false);
  // A new link is stored with its first letter, so an untouched one leaves nothing behind.
  const shown = adding ? [...value, { label: '', url: '' }] : value;

  function replace(index: number, ...links: Link[]) {
    if (index === value.length) setAdding(false);
    onChange([...value.slice(0, index), ...links, ...value.slice(index + 1)]);
  }

  function remove(index: number) {
    const link = value[index];
    if (!link) return setAdding(false);
    replace(index);
    // Through the draft, since the form may be closed by then.
    return offerUndo(t('personal.linkRemoved'), () =>
      draft.update(({ personal: { links = [], ...personal } }) => ({
        personal: { ...personal, links: [...links.slice(0, index), link, ...links.slice(index)] },
      })),
    );
  }

  return (
    <Field {...field}>
      <View style={styles.list}>
        {shown.map((link, index) => (
          <LinkCard
            key={index}
            link={link}
            number={index + 1}
            autoFocus={index === value.length}
            onChange={changed => replace(index, changed)}
            onRemove={() => remove(index)}
          />
        ))}
        <Button
          kind="tinted"
          icon="add"
          label={t('personal.addLink')}
          onPress={() => setAdding(true)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm } });
