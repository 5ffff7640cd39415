import { snapshotTime } from '../../db/backup/snapshot';
import { defineQuery } from './defineQuery';

export const useSnapshotTime = defineQuery('snapshotTime', ['meta'], ({ sql }) =>
  snapshotTime(sql),
);
