import type { Tone } from '../theme/palettes';
import { CORNER, SPACE } from '../theme/sizes';
import { Button } from './Button';
import { Icon } from './Icon';
import { Inline, Stack } from './Stack';
import { useStatusLook } from './status';
import { Text } from './Text';
import type { Tap } from './Touchable';

export type Remedy = { label: string; onPress: Tap };
type Props = { tone: Tone; title?: string; text: string; action?: Remedy };

/** A banner in the page: what is so, and the button that deals with it. */
export function Notice({ tone, title, text, action }: Props) {
  const { icon, ink, bodyInk, surface } = useStatusLook(tone);
  return (
    <Stack
      gap="sm"
      role={tone === 'danger' ? 'alert' : undefined}
      style={[surface, { borderRadius: CORNER.control, padding: SPACE.md }]}
    >
      <Inline align="flex-start">
        <Icon name={icon} ink={ink} />
        <Stack gap="xs" grow>
          {!!title && (
            <Text kind="strong" ink={ink}>
              {title}
            </Text>
          )}
          <Text ink={bodyInk}>{text}</Text>
        </Stack>
      </Inline>
      {action && <Button look="outlined" {...action} />}
    </Stack>
  );
}
