import { findLive } from '../../../../db/records';
import type { TemplateSummary } from '../../../../db/repositories/templates';
import type { Starter } from '../../../../documents/starters/starter';
import { loadStarter } from '../../../../documents/starters/loadStarter';
import type { Language } from '../../../../domain/language';
import { withFieldNodes } from '../../../../domain/letters/fields';
import type { Paper } from '../../../../domain/paper';
import { pageOf, type LetterPage } from '../../../../domain/records/letter';
import type { RichText } from '../../../../domain/richText/richText';
import { useSetting } from '../../../../redux/settings';
import { Thumbnail } from '../../../shared/thumbnails/Thumbnail';

/** Starters change only with the app, so theirs are checked once each time that it starts. */
const STARTED = Date.now();

async function documentOf(
  template: LetterPage & { body: RichText; language?: string },
  uiLanguage: Language,
  paper: Paper,
) {
  const { letterDocument } = await import('../../../../documents/letters/letterDocument');
  return letterDocument({
    ...pageOf(template),
    title: '',
    bodies: [withFieldNodes(template.body)],
    language: template.language ?? uiLanguage,
    paper,
  });
}

type Props = { template: Pick<TemplateSummary, 'id' | 'updatedAt'>; width: number };

export function TemplateThumbnail({ template: { id, updatedAt }, width }: Props) {
  const language = useSetting('uiLanguage');
  const paper = useSetting('defaultPaper');
  return (
    <Thumbnail
      name={`templates/${id}`}
      version={`${updatedAt}/${language}/${paper}`}
      width={width}
      document={async ({ sql }) => {
        const template = await findLive(sql, 'templates', id);
        return template && documentOf(template, language, paper);
      }}
    />
  );
}

type StarterProps = { starter: Starter; language: Language; width: number };

export function StarterThumbnail({ starter, language, width }: StarterProps) {
  const paper = useSetting('defaultPaper');
  return (
    <Thumbnail
      name={`starters/${language}/${starter}`}
      version={`${STARTED}/${paper}`}
      width={width}
      document={async () => documentOf(await loadStarter(starter, language), language, paper)}
    />
  );
}
