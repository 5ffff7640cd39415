import { Row, RowGroup, type RowProps } from '../../../components/controls/Row';
import { Batches } from '../../../components/layout/Batches';

/** A table of twenty pages can repeat one amount a thousand times. */
const AT_ONCE = 40;

/** Checkboxes on one card, drawn in portions. */
export function TickList({ title, rows }: { title?: string; rows: RowProps[] }) {
  if (rows.length === 0) return null;
  return (
    <Batches items={rows} size={AT_ONCE}>
      {shown => (
        <RowGroup title={title}>
          {shown.map((row, index) => (
            <Row key={index} {...row} />
          ))}
        </RowGroup>
      )}
    </Batches>
  );
}
