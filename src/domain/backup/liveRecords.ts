import type { RecordLists } from './format';

const live = <Item extends { deleted: boolean }>(items: Item[]) =>
  items.filter(item => !item.deleted);

/** Without deleted records, and without the children of deleted ones. */
export function liveRecords(records: RecordLists): RecordLists {
  const resumes = live(records.resumes);
  const applications = live(records.applications);
  const resumeIds = new Set(resumes.map(({ id }) => id));
  const applicationIds = new Set(applications.map(({ id }) => id));
  return {
    resumes,
    entries: live(records.entries).filter(entry => resumeIds.has(entry.resumeId)),
    applications,
    statusEvents: live(records.statusEvents).filter(event =>
      applicationIds.has(event.applicationId),
    ),
    letters: live(records.letters),
    templates: live(records.templates),
  };
}
