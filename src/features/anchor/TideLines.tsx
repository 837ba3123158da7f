import { Icon } from '../../ui/Icon';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { AnchorTide } from '../tides/useAnchorTide';

export function TideLines({ tide }: { tide: AnchorTide | null }) {
  if (!tide) return null;
  return (
    <Stack gap="xs">
      {tide.lines.map(({ text, flagged }) => (
        <Inline key={text} gap="xs" align="flex-start">
          <Icon name={flagged ? 'warning-amber' : 'waves'} ink={flagged ? 'caution' : 'quiet'} size={18} />
          <Text kind="hint" ink={flagged ? 'caution' : 'text'} style={{ flex: 1 }}>
            {text}
          </Text>
        </Inline>
      ))}
      <Text kind="hint">{tide.source}</Text>
    </Stack>
  );
}
