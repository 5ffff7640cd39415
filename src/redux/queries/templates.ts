import { readMergeSetup } from '../../db/mergeSetups';
import { findLive } from '../../db/records';
import { listTemplates, templateCards, templateCategories } from '../../db/repositories/templates';
import { defineQuery } from './defineQuery';

export const useTemplateList = defineQuery(
  'templateList',
  ['templates', 'templateUses'],
  listTemplates,
);

export const useTemplate = defineQuery(
  'template',
  ['templates'],
  ({ sql }, id: string | undefined) => findLive(sql, 'templates', id),
);

export const useTemplateCards = defineQuery(
  'templateCards',
  ['templates', 'drafts', 'templateUses'],
  templateCards,
);

export const useTemplateCategories = defineQuery(
  'templateCategories',
  ['templates'],
  templateCategories,
);

export const useKeptMergeSetup = defineQuery('mergeSetup', [], ({ sql }, templateId: string) =>
  readMergeSetup(sql, templateId),
);
