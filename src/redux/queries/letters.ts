import {
  applicationOfLetter,
  earlierRecipients,
  fillSources,
  listLetters,
  sourceTemplate,
} from '../../db/repositories/letters';
import { numberClashes, takenNumbers } from '../../db/repositories/numbers';
import { listSenders } from '../../db/repositories/senders';
import { defineQuery } from './defineQuery';

export const useLetterList = defineQuery(
  'letterList',
  ['letters', 'applications', 'numbers'],
  (database, search: string) => listLetters(database, search),
);

export const useSourceTemplate = defineQuery('sourceTemplate', ['templates'], sourceTemplate);

export const useFillSources = defineQuery('fillSources', ['applications', 'resumes'], fillSources);

export const useApplicationOfLetter = defineQuery(
  'applicationOfLetter',
  ['applications'],
  applicationOfLetter,
);

export const useSenders = defineQuery('senders', ['senders', 'meta'], listSenders);

export const useTakenNumbers = defineQuery('takenNumbers', ['numbers'], takenNumbers);

export const useNumberClashes = defineQuery('numberClashes', ['numbers', 'letters'], numberClashes);

export const useEarlierRecipients = defineQuery(
  'earlierRecipients',
  ['letters'],
  earlierRecipients,
);
