import { useMemo, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/feedback/Notice';
import type { PageLayout } from '../../../documents/printDocument';
import { PAGE_BREAK } from '../../../documents/resume/markup';
import { resumeDocument } from '../../../documents/resume/resumeDocument';
import type { Content } from '../../../domain/records/kinds';
import { isJapaneseForm } from '../../../domain/resume/format';
import { useSetting } from '../../../redux/settings';
import { space, useColors } from '../../../theme';
import { PagePreview, type PagePreviewHandle } from '../../shared/PagePreview';
import { FormatNotice } from '../format/FormatNotice';

export type ResumePagesProps = {
  resume: Content<'resumes'>;
  entries: readonly Content<'entries'>[];
  onLayout?: (layout: PageLayout) => void;
  ref?: Ref<PagePreviewHandle>;
};

/** A résumé's pages, and what there is to say about them. */
export function ResumePages({ resume, entries, onLayout, ref }: ResumePagesProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useSetting('uiLanguage');
  const document = useMemo(
    () => resumeDocument(resume, entries, language),
    [resume, entries, language],
  );
  const [fits, setFits] = useState(true);
  const empty = document.parts.every(part => part.blocks.length === 0);
  const overflows = resume.fitOnePage && !fits && !isJapaneseForm(resume.format);
  const breaks = document.parts.some(part => part.blocks.includes(PAGE_BREAK.markup));
  const obstacle = breaks ? 'design.breakStopsFit' : 'resumePreview.cannotFit';
  return (
    <View style={[styles.fill, { backgroundColor: colors.recessed }]}>
      {empty || overflows ? (
        <View style={styles.notice}>
          <Notice
            kind={empty ? 'info' : 'warning'}
            message={t(empty ? 'resumePreview.empty' : obstacle)}
          />
        </View>
      ) : null}
      <FormatNotice resume={resume} entries={entries} />
      <PagePreview
        ref={ref}
        document={document}
        onLayout={layout => {
          setFits(layout.fitsOnePage);
          onLayout?.(layout);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notice: { paddingVertical: space.sm, paddingHorizontal: space.md },
});
