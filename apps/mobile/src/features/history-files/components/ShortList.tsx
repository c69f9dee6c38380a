import { formatCount } from '@companion/domain';
import { Button, RowGroup } from '@companion/ui';
import { useState, type ReactNode } from 'react';

const FIRST_ROWS = 10;
const MORE_ROWS = 50;

/** A file may give thousands of rows, so they are drawn only as the owner asks for them. */
export function ShortList<Item>({
  items,
  children,
}: {
  items: Item[];
  children: (item: Item) => ReactNode;
}): ReactNode {
  const [shown, setShown] = useState(FIRST_ROWS);
  const hidden = items.length - shown;
  return (
    <>
      <RowGroup>{items.slice(0, shown).map(children)}</RowGroup>
      {hidden > 0 && (
        <Button
          variant="quiet"
          label={hidden > MORE_ROWS ? `Show ${MORE_ROWS} more of ${formatCount(items.length)}` : `Show ${hidden} more`}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </>
  );
}
