import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { useAction } from '../../../hooks/useAction';
import { startDraft } from '../../../hooks/useDraft';
import { newTemplate } from '../../../db/repositories/templates';
import type { ImportedDraft } from '../../../importers/letter/letterDraft';
import { checkEnds, PDF_LIMIT } from '../../../importers/pdf/refusals';
import type { Navigation } from '../../../navigation/types';
import { pickFile, type PickedFile } from '../../../services/files/files';
import { ReadingDialog } from './ReadingDialog';

type Props = Pick<ComponentProps<typeof Button>, 'style'>;

/** Turns a PDF into a template and opens it in the editor, which stores it after showing what was guessed. */
export function ImportPdfButton({ style }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const run = useAction();
  const [file, setFile] = useState<PickedFile>();

  const choose = () =>
    run(async () => {
      const picked = await pickFile(PDF_LIMIT);
      if (picked) checkEnds(picked.bytes);
      setFile(picked);
    });

  const open = (draft: ImportedDraft, sourcePdfName: string) =>
    run(async () => {
      const name = sourcePdfName.replace(/\.pdf$/i, '').trim() || t('common.untitled');
      const template = { ...draft, name, sourcePdfName };
      navigation.navigate('TemplateEditor', { id: startDraft('templates', newTemplate(template)) });
    });

  return (
    <>
      <Button
        kind="tinted"
        style={style}
        icon="document-attach-outline"
        label={t('pdfImport.button')}
        onPress={choose}
      />
      {file && (
        <ReadingDialog
          file={file}
          onEnd={draft => {
            setFile(undefined);
            if (draft) open(draft, file.name);
          }}
        />
      )}
    </>
  );
}
