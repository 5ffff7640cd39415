import { recordTable } from './recordTable';

export const second = [...recordTable('later', {})];
