import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, type TextInput } from 'react-native';
import { Button } from '../../components/controls/Button';
import { showError } from '../../components/feedback/notices';
import { TextField } from '../../components/controls/TextField';
import { useDatabase } from '../../hooks/useDatabase';
import { addSkills } from '../../db/repositories/entries';
import { skillGroups } from '../../documents/resume/sectionOutline';
import { splitList } from '../../domain/resume/typedList';
import { useResumeEntries } from '../../redux/queries/resumes';
import { useResumeEditor, useOpenForm } from './editor/editorContext';
import { KEYBOARDS } from './form/fieldSpec';
import { FormFrame } from './form/FormFrame';
import { GroupField } from './form/GroupField';
import { SkillGroup } from './form/SkillGroup';
import { nextKey } from './form/textFields';

/** Adds many skills at once. What is still in the box on leaving is added too. */
export default function SkillsFormScreen() {
  const { t } = useTranslation();
  const database = useDatabase();
  const { resumeId } = useResumeEditor();
  const entries = useResumeEntries(resumeId).data;
  const groups = useMemo(
    () => skillGroups(entries?.filter(({ section }) => section === 'skill') ?? []),
    [entries],
  );
  const [group, setGroup] = useState('');
  const [text, setText] = useState('');
  const box = useRef<TextInput>(null);
  useOpenForm();

  function add(typed: string) {
    const titles = splitList(typed);
    setText('');
    if (titles.length === 0) return;
    database
      .write(change => addSkills(change, resumeId, titles, group.trim() || undefined))
      .catch((error: unknown) => {
        setText(later => [typed.trim(), later].filter(Boolean).join(', '));
        showError(error);
      });
  }

  const addRest = useRef(() => {});
  addRest.current = () => add(text);
  useEffect(() => {
    const leaving = AppState.addEventListener('change', state => {
      if (state === 'background') addRest.current();
    });
    return () => {
      leaving.remove();
      addRest.current();
    };
  }, []);

  const count = splitList(text).length;
  return (
    <FormFrame title={t('section.skill')}>
      <GroupField
        {...nextKey(() => box.current?.focus())}
        label={t('entry.group')}
        hint={t('entry.groupHint')}
        value={group}
        onChange={setGroup}
      />
      <TextField
        {...KEYBOARDS.name}
        ref={box}
        autoFocus
        // Several lines, so that a pasted list keeps its breaks. Only a break adds, and an
        // input method types none while it composes.
        multiline
        label={t('skills.new')}
        hint={t('skills.newHint')}
        value={text}
        onChangeText={typed => (/[\r\n]/.test(typed) ? add(typed) : setText(typed))}
        style={styles.box}
      />
      <Button
        kind="tinted"
        icon="add"
        label={count > 0 ? t('skills.addCount', { count }) : t('skills.add')}
        disabled={count === 0}
        onPress={() => add(text)}
      />
      {groups.map(([name, skills]) => (
        <SkillGroup key={name} name={name} skills={skills} />
      ))}
    </FormFrame>
  );
}

const styles = StyleSheet.create({ box: { minHeight: 72 } });
