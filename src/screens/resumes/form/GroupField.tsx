import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../../components/controls/ChipGroup';
import { useSkillGroups } from '../../../redux/queries/resumes';
import { space } from '../../../theme';
import { useResumeEditor } from '../editor/editorContext';
import { LineField, type LineProps } from './textFields';

/** A skill's group: typed, or picked from those that the résumé has. */
export function GroupField(props: LineProps<string>) {
  const { t } = useTranslation();
  const groups = useSkillGroups(useResumeEditor().resumeId).data ?? [];
  return (
    <View style={styles.field}>
      <LineField {...props} />
      {groups.length > 0 && (
        <ChipGroup
          scroll
          label={t('skills.groups')}
          options={groups.map(name => ({ value: name, label: name }))}
          value={props.value?.trim()}
          onChange={props.onChange}
          onClear={() => props.onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm } });
