import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipField } from '../../../components/controls/ChipField';
import { Row } from '../../../components/controls/Row';
import { TextField } from '../../../components/controls/TextField';
import {
  EXTRA_KINDS,
  OWN_KINDS,
  STANDARD_SECTIONS,
  type SectionKind,
} from '../../../domain/records/entry';
import { space } from '../../../theme';
import { SECTION_ICONS } from './sectionNames';

export interface OwnSection {
  kind: SectionKind;
  heading: string;
  /** It was to be added without a heading. */
  refused?: boolean;
}

type Props = { value: OwnSection; onChange: (value: OwnSection) => void };

export function OwnSectionFields({ value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.field}>
        <TextField
          autoFocus
          label={t('resume.heading')}
          hint={t('sections.headingHint')}
          error={value.refused ? t('validation.required') : undefined}
          value={value.heading}
          onChangeText={heading => onChange({ kind: value.kind, heading })}
          enterKeyHint="done"
        />
      </View>
      {OWN_KINDS.map(kind => (
        <Row
          key={kind}
          icon={SECTION_ICONS[kind]}
          label={t(`section.${kind}`)}
          detail={t(`section.empty.${kind}`)}
          selected={kind === value.kind}
          onPress={() => onChange({ ...value, kind })}
        />
      ))}
      <View style={styles.field}>
        <ChipField<SectionKind>
          scroll
          label={t('sections.like')}
          options={[...STANDARD_SECTIONS, ...EXTRA_KINDS].map(kind => ({
            value: kind,
            label: t(`section.${kind}`),
          }))}
          value={value.kind}
          onChange={kind => onChange({ ...value, kind })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
