import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ExportOptions } from '../../bridge/exportPdf';
import { PageView } from '../../bridge/PageView';
import type { PaginatorApp, PaginatorPage, Viewpoint } from '../../bridge/paginatorContract';
import { printPages, savePdf } from '../../bridge/pdfActions';
import { IconButton } from '../../components/IconButton';
import { Failure, Loading } from '../../components/LoadState';
import { Notice } from '../../components/Notice';
import { showError } from '../../components/notices';
import { Text } from '../../components/Text';
import { useDatabase } from '../../context/useDatabase';
import { imageDataUri } from '../../db/images';
import type { PageLayout, PrintDocument } from '../../documents/printDocument';
import { languageOf } from '../../domain/language';
import { canConvert } from '../../services/pdf';
import { shadows, size, space, useColors } from '../../theme';
import { usePaginator } from './usePaginator';

export interface PagePreviewHandle {
  /** Shares the PDF of the document on show, or of another. False means that `signal` cancelled it. */
  savePdf(options?: ExportOptions & { document?: PrintDocument }): Promise<boolean>;
  print(): Promise<void>;
}

type Props = {
  /** Laid out again whenever it is a new object. */
  document: PrintDocument;
  onLayout?: (layout: PageLayout) => void;
  ref?: Ref<PagePreviewHandle>;
  style?: StyleProp<ViewStyle>;
};

const ZOOM_STEP = 1.5;
const CHARACTERS_NAMED = 8;

/** A document's pages as they will print. */
export function PagePreview({ document, onLayout, ref, style }: Props) {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const database = useDatabase();
  const interfaceLanguage = languageOf(i18n.language);
  const request = useMemo(() => ({ document, interfaceLanguage }), [document, interfaceLanguage]);
  const { shown, error, onReady, withPage, retry } = usePaginator(request);
  const [view, setView] = useState<Viewpoint>({ page: 1, canZoomIn: true, canZoomOut: true });

  const report = useEffectEvent((layout: PageLayout) => onLayout?.(layout));
  const { pageCount, lastPageLines = 0, fitsOnePage = true } = shown ?? {};
  useEffect(() => {
    if (pageCount !== undefined) report({ pageCount, lastPageLines, fitsOnePage });
  }, [pageCount, lastPageLines, fitsOnePage]);

  const hasShown = shown !== undefined;
  useEffect(() => {
    if (hasShown) void canConvert();
  }, [hasShown]);

  useImperativeHandle(ref, () => ({
    savePdf: ({ document: other = document, ...options } = {}) =>
      withPage(page => savePdf(page, { document: other, interfaceLanguage }, options)),
    print: () => withPage(page => printPages(page, request)),
  }));

  const zoom = (factor: number) => () =>
    void withPage(page => page.zoomBy(factor)).catch(showError);
  const foreign = shown?.foreignCharacters.slice(0, CHARACTERS_NAMED).join(' ');

  return (
    <View style={[styles.fill, { backgroundColor: colors.recessed }, style]}>
      {foreign || shown?.missingImages ? (
        <View style={styles.notices}>
          {foreign ? <Notice message={t('pages.foreign', { characters: foreign })} /> : null}
          {shown?.missingImages ? (
            <Notice kind="warning" message={t('pages.missingImage')} />
          ) : null}
        </View>
      ) : null}
      <PageView<PaginatorPage, PaginatorApp>
        page="paginator"
        label={t('pages.label')}
        handlers={{ image: name => imageDataUri(database, name), moved: setView }}
        onReady={onReady}
        style={styles.fill}
      />
      {shown ? (
        <View
          style={[styles.controls, { backgroundColor: colors.card, borderColor: colors.hairline }]}
        >
          <IconButton
            icon="remove"
            label={t('pages.zoomOut')}
            disabled={!view.canZoomOut}
            onPress={zoom(1 / ZOOM_STEP)}
          />
          <Text variant="badge" aria-live="polite" style={styles.position}>
            {t('pages.position', {
              page: Math.min(view.page, shown.pageCount),
              total: shown.pageCount,
            })}
          </Text>
          <IconButton
            icon="add"
            label={t('pages.zoomIn')}
            disabled={!view.canZoomIn}
            onPress={zoom(ZOOM_STEP)}
          />
        </View>
      ) : (
        <View style={[StyleSheet.absoluteFill, styles.state, { backgroundColor: colors.page }]}>
          {error ? <Failure error={error} onRetry={retry} /> : <Loading />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notices: { padding: space.sm, gap: space.sm },
  state: { justifyContent: 'center' },
  controls: {
    position: 'absolute',
    bottom: space.sm,
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: size.touch / 2,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
    boxShadow: shadows.floating,
  },
  position: { flexShrink: 1, textAlign: 'center', paddingHorizontal: space.xs },
});
