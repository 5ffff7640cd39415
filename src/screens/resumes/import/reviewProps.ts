import type { ImportedResume } from '../../../importers/resume/importedResume';
import type { Decisions } from '../../../importers/resume/reviewed';

export interface ReviewProps {
  imported: ImportedResume;
  decisions: Decisions;
  onChange: (decisions: Decisions) => void;
}
