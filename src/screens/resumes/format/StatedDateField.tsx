import { useTranslation } from 'react-i18next';
import { describeInvalid } from '../../../i18n/describeError';
import { DateField } from '../../shared/DateField';
import type { ReadyResume } from '../editor/useResumeDraft';

export function StatedDateField({ draft }: { draft: ReadyResume }) {
  const { t } = useTranslation();
  return (
    <DateField
      dayOnly
      label={t('format.date')}
      hint={t('format.dateHint')}
      error={describeInvalid(draft.errors.statedDate)}
      value={draft.value.statedDate}
      onType={text => draft.type('statedDate', text)}
      onChange={statedDate => draft.finish('statedDate', { statedDate })}
    />
  );
}
