import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { Imported } from '../../../bridge/contracts/fileReaderContract';
import { Button } from '../../../components/controls/Button';
import { storeInlinedImages } from '../../../db/images';
import { newTemplate } from '../../../db/repositories/templates';
import { sizeLimit } from '../../../domain/sizeLimit';
import { useAction } from '../../../hooks/useAction';
import { startDraft } from '../../../hooks/useDraft';
import { checkEnds, PDF_LIMIT } from '../../../importers/pdf/refusals';
import type { Navigation } from '../../../navigation/types';
import { pickFile, type PickedFile } from '../../../services/files/files';
import { scaleImage } from '../../../services/photo/scaleImage';
import { ReadingDialog, type ImportFormat } from './ReadingDialog';

const WORD_LIMIT = sizeLimit(10, 'error.wordTooLarge');

type Props = Pick<ComponentProps<typeof Button>, 'style' | 'icon'> & { format: ImportFormat };

/** Turns a file into a template and opens it in the editor, which stores it after showing what was guessed. */
export function ImportButton({ format, ...look }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const run = useAction();
  const [file, setFile] = useState<PickedFile>();
  const isPdf = format === 'pdf';

  const choose = () =>
    run(async () => {
      const picked = await pickFile(isPdf ? PDF_LIMIT : WORD_LIMIT);
      if (picked && isPdf) checkEnds(picked.bytes);
      setFile(picked);
    });

  const open = ({ draft, logo }: Imported, fileName: string) =>
    run(async database => {
      const { logoUri } = await storeInlinedImages(
        database,
        'templates',
        { logoUri: logo },
        scaleImage,
      );
      const template = newTemplate({
        ...draft,
        name: fileName.replace(/\.(pdf|do[ct][xm])$/i, '').trim() || t('common.untitled'),
        sourcePdfName: isPdf ? fileName : undefined,
        importReview: { ...draft.importReview, logo: logoUri },
      });
      navigation.navigate('TemplateEditor', { id: startDraft('templates', template) });
    });

  return (
    <>
      <Button
        {...look}
        kind="tinted"
        label={isPdf ? t('pdfImport.button') : t('wordImport.button')}
        onPress={choose}
      />
      {file && (
        <ReadingDialog
          file={file}
          format={format}
          onEnd={imported => {
            setFile(undefined);
            if (imported) open(imported, file.name);
          }}
        />
      )}
    </>
  );
}
