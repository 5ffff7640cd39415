import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Row, RowGroup, type RowProps } from '../../../components/controls/Row';

/** A table of twenty pages can repeat one amount a thousand times. */
const AT_ONCE = 40;

/** Checkboxes on one card, drawn in portions. */
export function TickList({ title, rows }: { title?: string; rows: RowProps[] }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(AT_ONCE);
  if (rows.length === 0) return null;
  return (
    <>
      <RowGroup title={title}>
        {rows.slice(0, shown).map((row, index) => (
          <Row key={index} {...row} />
        ))}
      </RowGroup>
      {rows.length > shown && (
        <Button
          kind="plain"
          label={t('pdfImport.more', { left: rows.length - shown })}
          onPress={() => setShown(shown + AT_ONCE)}
        />
      )}
    </>
  );
}
