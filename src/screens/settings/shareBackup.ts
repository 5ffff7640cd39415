import { t } from 'i18next';
import { exportBackup } from '../../db/backup/exportBackup';
import type { Database } from '../../db/database';
import { calendarDay } from '../../domain/dates/calendarDate';
import { fileName } from '../../domain/fileName';
import { shareWritten } from '../../services/files/files';
import { someOf } from '../letters/names';

/** Offers a backup of this database as a file. Gives a message about what is not in it, if anything. */
export async function shareBackup(database: Database): Promise<string | undefined> {
  const name = fileName(`${t('app.name')} ${calendarDay(Date.now())}`, 'json');
  const { draftCount, withoutImage } = await shareWritten(
    { name, type: 'application/json' },
    write => exportBackup(database, write),
  );
  const names = someOf(withoutImage.map(title => title || t('common.untitled')));
  const notes = [
    names && t('backup.imagesLeftOut', { names }),
    draftCount > 0 && t('backup.draftsLeftOut', { count: draftCount }),
  ];
  return notes.filter(Boolean).join('\n') || undefined;
}
