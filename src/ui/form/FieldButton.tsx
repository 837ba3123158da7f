import type { ComponentProps } from 'react';
import { IconButton } from '../Button';
import { Stack } from '../Stack';
import { Text } from '../Text';

/** An icon button that stands level with the field beside it. */
export function FieldButton(props: ComponentProps<typeof IconButton>) {
  return (
    <Stack gap="xs">
      {/* As high as the field's label, at any text size. */}
      <Text kind="chip" aria-hidden>
        {'\u00a0'}
      </Text>
      <IconButton look="outlined" {...props} />
    </Stack>
  );
}
