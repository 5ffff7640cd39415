import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showMenu } from '../../../components/overlays/prompts';
import { useAction } from '../../../hooks/useAction';
import { startDraft } from '../../../hooks/useDraft';
import { useLatestCallback } from '../../../hooks/useLatestCallback';
import type { Database } from '../../../db/database';
import { updateWithDraft } from '../../../db/drafts';
import { findLive } from '../../../db/records';
import {
  duplicateTemplate,
  newTemplate,
  setDefaultCoverLetter,
  setFavourite,
  type TemplateCardData,
} from '../../../db/repositories/templates';
import type { Language } from '../../../domain/language';
import type { Content } from '../../../domain/records/kinds';
import { MAX_TITLE_LENGTH } from '../../../domain/records/resume';
import { richTextOf } from '../../../domain/richText/richText';
import { loadStarter } from '../../../documents/starters/loadStarter';
import type { Starter } from '../../../documents/starters/starter';
import { truncate } from '../../../domain/text';
import type { Navigation } from '../../../navigation/types';
import { shownName } from '../names';
import { useDeleteWithUndo } from '../useDeleteWithUndo';
import { NameSheet } from './components/NameSheet';
import { ShareSheet } from './components/ShareSheet';
import { StarterSheet } from './components/StarterSheet';
import type { CardCommand } from './components/TemplateCard';
import { openTemplateFile, shareTemplate } from './templateFiles';

/** What the manager can do with templates. Render `sheet`. */
export function useTemplateActions() {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const run = useAction();
  const remove = useDeleteWithUndo('templates');
  const [sheet, setSheet] = useState<ReactNode>();
  const close = () => setSheet(undefined);

  const edit = (id: string | undefined) => id && navigation.navigate('TemplateEditor', { id });
  const fill = ({ id: templateId }: TemplateCardData) =>
    navigation.navigate('TemplateFill', { source: { templateId } });
  const update = (id: string, fields: Partial<Content<'templates'>>) =>
    run(database => database.write(change => updateWithDraft(change, 'templates', id, fields)));

  const createFrom = (starter: Starter | undefined, language: Language) =>
    run(async () => {
      const blank = { name: t('templates.new'), body: richTextOf(''), language };
      const template = starter ? await loadStarter(starter, language) : blank;
      edit(startDraft('templates', newTemplate(template)));
    });

  async function share(database: Database, id: string) {
    const template = await findLive(database.sql, 'templates', id);
    if (!template) return;
    const send = (withSignature: boolean) =>
      run(() => shareTemplate(database, template, withSignature));
    if (template.signatureUri) setSheet(<ShareSheet onShare={send} onClose={close} />);
    else send(false);
  }

  function menu(template: TemplateCardData) {
    const { id, isDefault } = template;
    const name = shownName(template.name, template.conflictField);
    const copyName = truncate(t('common.copyOf', { name: template.name }), MAX_TITLE_LENGTH);
    const rename = (
      <NameSheet
        title={t('templates.rename')}
        first={template}
        onSave={naming => update(id, naming)}
        onClose={close}
      />
    );
    showMenu(name, [
      { label: t('templates.use'), icon: 'play-outline', onPress: () => fill(template) },
      { label: t('common.edit'), icon: 'create-outline', onPress: () => edit(id) },
      { label: t('templates.rename'), icon: 'pricetag-outline', onPress: () => setSheet(rename) },
      {
        label: t('common.duplicate'),
        icon: 'copy-outline',
        onPress: () => run(database => duplicateTemplate(database, id, copyName)),
      },
      {
        label: isDefault ? t('templates.unsetDefault') : t('templates.makeDefault'),
        icon: 'briefcase-outline',
        onPress: () => run(database => setDefaultCoverLetter(database, isDefault ? undefined : id)),
      },
      {
        label: t('templates.share'),
        icon: 'share-outline',
        onPress: () => run(database => share(database, id)),
      },
      {
        label: t('common.delete'),
        icon: 'trash-outline',
        danger: true,
        onPress: () => remove(id, name),
      },
    ]);
  }

  const toggleFavourite = ({ id, favourite }: TemplateCardData) =>
    run(database => setFavourite(database, id, !favourite));
  const commands = { fill, menu, toggleFavourite };

  return {
    sheet,
    onCommand: useLatestCallback((command: CardCommand, template: TemplateCardData) =>
      commands[command](template),
    ),
    create: () => setSheet(<StarterSheet onChoose={createFrom} onClose={close} />),
    openFile: () => run(async database => edit(await openTemplateFile(database))),
  };
}
