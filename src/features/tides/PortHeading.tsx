import { t } from '../../i18n';
import type { Port } from '../../lib/tides/port';
import { changeSettings } from '../../services/settings';
import { IconButton } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useFavouritePortId } from './usePorts';
import { writeArea } from './words';

export function PortHeading({ port, onFind }: { port: Port; onFind: () => void }) {
  const starred = useFavouritePortId() === port.id;
  return (
    <Inline>
      <Stack gap="xs" grow>
        <Text kind="section">{port.name}</Text>
        <Inline wrap>
          <Text kind="hint">{writeArea(port)}</Text>
          {port.datum.startsWith('estimated') && <Chip tone="caution" label={t('tides.estimated')} />}
        </Inline>
      </Stack>
      <IconButton
        icon={starred ? 'star' : 'star-border'}
        label={t(starred ? 'tides.unstar' : 'tides.star')}
        onPress={() => changeSettings({ favouritePortId: starred ? null : port.id })}
      />
      <IconButton look="outlined" icon="search" label={t('tides.find.open')} onPress={onFind} />
    </Inline>
  );
}
