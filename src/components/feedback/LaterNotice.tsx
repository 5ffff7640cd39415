import { useTranslation } from 'react-i18next';
import { needsLaterRelease, type Kind } from '../../domain/records/kinds';
import { Notice } from './Notice';

type Props = { contents: Partial<Record<Kind, readonly object[]>> };

/** Says so if one of these records holds a choice, such as a theme or a section, from a later release. */
export function LaterNotice({ contents }: Props) {
  const { t } = useTranslation();
  const needed = Object.entries(contents).some(([kind, records]) =>
    records.some(record => needsLaterRelease(kind as Kind, record)),
  );
  return needed ? <Notice message={t('common.laterRelease')} /> : null;
}
