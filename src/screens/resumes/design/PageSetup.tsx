import { useTranslation } from 'react-i18next';
import { ChipField } from '../../../components/controls/ChipField';
import { Row, RowGroup } from '../../../components/controls/Row';
import { PAPERS } from '../../../domain/paper';
import type { Content } from '../../../domain/records/kinds';
import { DENSITIES } from '../../../domain/records/resume';

type Setup = Pick<Content<'resumes'>, 'paperSize' | 'density' | 'fitOnePage'>;
type Props = { resume: Setup; onChange: (patch: Partial<Setup>) => void };

export function PageSetup({ resume, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <ChipField
        label={t('resumePreview.paper')}
        options={PAPERS.map(value => ({ value, label: t(`paper.${value}`) }))}
        value={resume.paperSize}
        onChange={paperSize => onChange({ paperSize })}
      />
      <ChipField
        label={t('resumePreview.density')}
        options={DENSITIES.map(value => ({ value, label: t(`resumePreview.density.${value}`) }))}
        value={resume.density ?? 'normal'}
        onChange={density => onChange({ density })}
      />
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
