import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaginatorApp, PaginatorPage } from '../bridge/contracts/paginatorContract';
import { PageView } from '../bridge/PageView';
import { thumbnailPage } from '../bridge/thumbnailPage';
import { imageDataUri } from '../db/images';
import { useDatabase } from '../hooks/useDatabase';

/** Runs an unseen paginator for as long as there are thumbnails to draw. */
export function ThumbnailHost() {
  const { t } = useTranslation();
  const database = useDatabase();
  if (!useSyncExternalStore(thumbnailPage.subscribe, thumbnailPage.isNeeded)) return null;
  return (
    <PageView<PaginatorPage, PaginatorApp>
      hidden
      page="paginator"
      label={t('pages.thumbnails')}
      handlers={{ image: name => imageDataUri(database, name), moved: () => undefined }}
      onReady={thumbnailPage.onReady}
    />
  );
}
