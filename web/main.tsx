import { createRoot } from 'react-dom/client';
import App from '../App';

createRoot(document.getElementById('root') as HTMLElement).render(<App />);

// The first screen loads while the database opens.
import('../src/screens/resumes/ResumeListScreen').catch(() => undefined);

const AFTER_START_MS = 1000;

// The screens that tell of a lost connection must not need one to load.
setTimeout(() => {
  import('../src/screens/settings/SettingsScreen').catch(() => undefined);
  import('../src/screens/settings/account/AccountScreen').catch(() => undefined);
}, AFTER_START_MS);
