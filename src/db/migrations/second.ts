import { plainPunctuation } from './plainPunctuation';
import { recordTable } from './recordTable';

export const second = [...recordTable('later', {}), ...plainPunctuation];
