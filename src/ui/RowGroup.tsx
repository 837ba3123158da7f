import { Children, type PropsWithChildren } from 'react';
import { Heading, RowCard } from './Card';
import { Stack } from './Stack';

/** A heading over a card of rows; nothing when there are none. */
export function RowGroup({ title, children }: PropsWithChildren<{ title: string }>) {
  if (!Children.toArray(children).length) return null;
  return (
    <Stack>
      <Heading title={title} />
      <RowCard>{children}</RowCard>
    </Stack>
  );
}
