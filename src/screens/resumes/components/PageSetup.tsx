import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/ChipGroup';
import { Field } from '../../../components/Field';
import { Row, RowGroup } from '../../../components/Row';
import { PAPERS } from '../../../domain/paper';
import type { Content } from '../../../domain/records/kinds';
import { DENSITIES } from '../../../domain/records/resume';

type Setup = Pick<Content<'resumes'>, 'paperSize' | 'density' | 'fitOnePage'>;
type Props = { resume: Setup; onChange: (patch: Partial<Setup>) => void };

export function PageSetup({ resume, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Field label={t('resumePreview.paper')}>
        <ChipGroup
          label={t('resumePreview.paper')}
          options={PAPERS.map(value => ({ value, label: t(`paper.${value}`) }))}
          value={resume.paperSize}
          onChange={paperSize => onChange({ paperSize })}
        />
      </Field>
      <Field label={t('resumePreview.density')}>
        <ChipGroup
          label={t('resumePreview.density')}
          options={DENSITIES.map(value => ({ value, label: t(`resumePreview.density.${value}`) }))}
          value={resume.density ?? 'normal'}
          onChange={density => onChange({ density })}
        />
      </Field>
      <RowGroup>
        <Row
          label={t('resumePreview.fit')}
          detail={t('resumePreview.fitHint')}
          checked={!!resume.fitOnePage}
          onPress={() => onChange({ fitOnePage: !resume.fitOnePage })}
        />
      </RowGroup>
    </>
  );
}
