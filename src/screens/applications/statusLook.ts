import type { TFunction } from 'i18next';
import { STATUSES, type Status } from '../../domain/records/application';
import { isOneOf } from '../../domain/records/laterValues';

/** A status from a later release is shown by its own name. */
export const statusName = (t: TFunction, status: string): string =>
  isOneOf(STATUSES, status) ? t(`status.${status}`) : status;

/** The status whose colours to use. */
export const statusTone = (status: string): Status =>
  isOneOf(STATUSES, status) ? status : 'draft';
