import { range } from 'es-toolkit/math';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/controls/Chip';
import { ChipRow } from '../../../components/controls/ChipGroup';
import { Field } from '../../../components/controls/Field';
import { TextField } from '../../../components/controls/TextField';
import { footerFrom } from '../../../domain/letters/senders';
import { FOOTER_COLUMNS, FOOTER_LENGTH } from '../../../domain/records/letter';
import { useSenders } from '../../../redux/queries/letters';
import { senderName } from '../senders/senderName';

type Props = { value: string[] | undefined; onChange: (footer: string[] | undefined) => void };

const COLUMNS = range(FOOTER_COLUMNS);

/** The columns at the foot of every page. An empty footer can start from a sender's details. */
export function FooterFields({ value, onChange }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const senders = (useSenders().data ?? []).filter(sender =>
    footerFrom(sender).every(column => column.length <= FOOTER_LENGTH),
  );

  function change(columns: string[]) {
    setOpen(true);
    onChange(columns.some(Boolean) ? columns : undefined);
  }

  if (!value && !open) {
    return (
      <Field label={t('page.footer')}>
        <ChipRow label={t('page.footer')}>
          <Chip icon="add" label={t('page.addFooter')} onPress={() => setOpen(true)} />
          {senders.map(sender => (
            <Chip
              key={sender.id}
              icon="person-outline"
              label={t('page.footerFrom', { name: senderName(sender) })}
              onPress={() => change(footerFrom(sender))}
            />
          ))}
        </ChipRow>
      </Field>
    );
  }
  return COLUMNS.map(column => (
    <TextField
      key={column}
      multiline
      label={t('page.footerColumn', { number: column + 1 })}
      hint={column === 0 ? t('page.footerHint') : undefined}
      maxLength={FOOTER_LENGTH}
      value={value?.[column] ?? ''}
      onChangeText={text => change(COLUMNS.map(at => (at === column ? text : (value?.[at] ?? ''))))}
      style={styles.lines}
    />
  ));
}

const styles = StyleSheet.create({ lines: { minHeight: 88 } });
