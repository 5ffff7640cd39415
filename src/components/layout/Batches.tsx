import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';

type Props<Item> = {
  items: readonly Item[];
  size: number;
  /** How many more each press draws. */
  step?: number;
  children: (shown: Item[]) => ReactNode;
};

/** A list within a scrolling form, which draws `size` items at first. */
export function Batches<Item>({ items, size, step = size, children }: Props<Item>) {
  const { t } = useTranslation();
  const [count, setCount] = useState(size);
  return (
    <>
      {children(items.slice(0, count))}
      {items.length > count && (
        <Button
          kind="tinted"
          label={t('common.showMore', { left: items.length - count })}
          onPress={() => setCount(count + step)}
        />
      )}
    </>
  );
}
