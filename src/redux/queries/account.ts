import { linkedAccount } from '../../db/account';
import { defineQuery } from './defineQuery';

export const useLinkedAccount = defineQuery('accountOfDatabase', ['meta'], ({ sql }) =>
  linkedAccount(sql),
);
