import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../../../components/controls/Row';
import type { Encoding } from '../../../../importers/sheets/decode';
import type { Reading } from '../useTable';

type Props = { reading: Reading; onChange: (encoding: Encoding | undefined) => void };

/** Every possible encoding at once, each with the file's own text in it. Once chosen, a single row. */
export function EncodingChoice({ reading: { encodings = [], encoding: chosen }, onChange }: Props) {
  const { t } = useTranslation();
  if (encodings.length === 0) return null;
  if (chosen)
    return (
      <RowGroup>
        <Row
          chevron
          icon="language-outline"
          label={t('merge.encoding')}
          detail={t(`merge.encoding.${chosen}`)}
          onPress={() => onChange(undefined)}
        />
      </RowGroup>
    );
  return (
    <RowGroup title={t('merge.encodingHint')}>
      {encodings.map(({ encoding, lines }) => (
        <Row
          key={encoding}
          label={t(`merge.encoding.${encoding}`)}
          detail={lines.join('\n')}
          onPress={() => onChange(encoding)}
        />
      ))}
    </RowGroup>
  );
}
