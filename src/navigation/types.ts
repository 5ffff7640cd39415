import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ApplicationRoutes } from './routes/applications';
import type { LetterRoutes } from './routes/letters';
import type { ResumeRoutes } from './routes/resumes';

export type Routes = ResumeRoutes & LetterRoutes & ApplicationRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Navigation = NativeStackNavigationProp<Routes>;
