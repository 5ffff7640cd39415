import ResumeEditorScreen from '../screens/resumes/ResumeEditorScreen';
import { createStack } from './createStack';
import type { ScreenProps } from './types';

const Forms = createStack({
  ResumeSections: () => import('../screens/resumes/ResumeSectionsScreen'),
  FormatForm: () => import('../screens/resumes/format/FormatFormScreen'),
  PersonalForm: () => import('../screens/resumes/PersonalFormScreen'),
  EntryForm: () => import('../screens/resumes/EntryFormScreen'),
  SkillsForm: () => import('../screens/resumes/SkillsFormScreen'),
  BulletsForm: () => import('../screens/resumes/BulletsFormScreen'),
});

/** The forms have a stack of their own, so that one live preview stays loaded beside them all. */
export default function ResumeEditorStack({ route }: ScreenProps<'ResumeEditor'>) {
  return (
    <ResumeEditorScreen key={route.params.id} {...route.params}>
      <Forms />
    </ResumeEditorScreen>
  );
}
