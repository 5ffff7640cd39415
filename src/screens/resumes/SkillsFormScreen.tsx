import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, type TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipGroup, ChipRow } from '../../components/ChipGroup';
import { Field } from '../../components/Field';
import { showError } from '../../components/notices';
import { TextField } from '../../components/TextField';
import { useDatabase } from '../../context/useDatabase';
import { addSkills } from '../../db/repositories/entries';
import { splitList } from '../../domain/resume/typedList';
import { useResumeEntries } from '../../redux/queries/resumes';
import { useEditor, useOpenForm } from './editor/editorContext';
import { useEntryActions } from './editor/useEntryActions';
import { KEYBOARDS } from './form/fieldSpec';
import { FormFrame } from './form/FormFrame';
import { LineField, nextKey } from './form/textFields';

/** Adds many skills at once. What is still in the box on leaving is added too. */
export default function SkillsFormScreen() {
  const { t } = useTranslation();
  const database = useDatabase();
  const actions = useEntryActions();
  const { resumeId } = useEditor();
  const skills =
    useResumeEntries(resumeId).data?.filter(({ section }) => section === 'skill') ?? [];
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

  const groups = [...new Set(skills.map(skill => skill.group ?? ''))];
  const named = groups.filter(Boolean).map(name => ({ value: name, label: name }));
  const count = splitList(text).length;
  return (
    <FormFrame title={t('section.skill')}>
      <LineField
        {...nextKey(() => box.current?.focus())}
        label={t('entry.group')}
        hint={t('entry.groupHint')}
        value={group}
        onChange={setGroup}
      />
      {named.length > 0 && (
        <ChipGroup
          scroll
          label={t('skills.groups')}
          options={named}
          value={group.trim()}
          onChange={setGroup}
          onClear={() => setGroup('')}
        />
      )}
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
      {groups.map(name => (
        <Field key={name} label={name || t('skills.ungrouped')}>
          <ChipRow label={name || t('skills.ungrouped')}>
            {skills
              .filter(skill => (skill.group ?? '') === name)
              .map(skill => (
                <Chip
                  key={skill.id}
                  icon="close"
                  label={skill.title}
                  name={t('skills.remove', { name: skill.title })}
                  onPress={() => actions.remove(skill)}
                />
              ))}
          </ChipRow>
        </Field>
      ))}
    </FormFrame>
  );
}

const styles = StyleSheet.create({ box: { minHeight: 72 } });
