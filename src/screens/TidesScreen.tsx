import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { PortFinder } from '../features/tides/PortFinder';
import { PortHeading } from '../features/tides/PortHeading';
import { PortsPending } from '../features/tides/PortsPending';
import { PortTides } from '../features/tides/PortTides';
import { useFavouritePortId, usePort } from '../features/tides/usePorts';
import { t } from '../i18n';
import type { Day } from '../lib/calendar/day';
import { IconButton } from '../ui/Button';
import { Page } from '../ui/Page';
import { useBackButton } from '../ui/useBackButton';

function CloseFinder({ onClose }: { onClose: () => void }) {
  useBackButton(onClose, useIsFocused());
  return <IconButton icon="close" label={t('common.close')} onPress={onClose} />;
}

export function TidesScreen() {
  const [portId, setPortId] = useState(useFavouritePortId());
  const [finding, setFinding] = useState(false);
  const [day, setDay] = useState<Day | null>(null);
  const lookup = usePort(portId);
  const port = lookup.found;
  const choose = useCallback((id: string) => {
    setPortId(id);
    setFinding(false);
  }, []);

  if (finding || port === null) {
    return (
      <Page
        bare
        title={t('tides.title')}
        tools={finding && <CloseFinder onClose={() => setFinding(false)} />}
      >
        <PortFinder onChoose={choose} />
      </Page>
    );
  }
  return (
    <Page title={t('tides.title')}>
      {port ? (
        <>
          <PortHeading port={port} onFind={() => setFinding(true)} />
          <PortTides port={port} chosenDay={day} onDay={setDay} />
        </>
      ) : (
        <PortsPending {...lookup} />
      )}
    </Page>
  );
}
