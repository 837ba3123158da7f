import type { PropsWithChildren } from 'react';
import { t } from '../../../i18n';
import type { AnchorSession } from '../../../lib/anchor/session';
import { useAnchor } from '../../../store/anchor';
import { Button } from '../../../ui/Button';
import { Heading, RowCard } from '../../../ui/Card';
import { Row } from '../../../ui/Row';
import { Sheet } from '../../../ui/Sheet';
import { ReadinessList } from '../../readiness/ReadinessList';
import { AlarmChoices } from '../AlarmChoices';
import { EventLog } from '../EventLog';
import { useWatchExits } from '../useWatchExits';
import { AnchorPointer } from './AnchorPointer';
import { Bedside } from './Bedside';

export type Opened = 'more' | 'sound' | 'ready' | 'pointer' | 'bedside' | 'adjust' | null;

export type WatchProps = { session: AnchorSession; opened: Opened; open: (what: Opened) => void };

const ICONS = { ready: 'checklist', bedside: 'bed', pointer: 'navigation' } as const;

/** Its children go under the menu. */
export function WatchSheets({ session, opened, open, children }: PropsWithChildren<WatchProps>) {
  const { reAnchor } = useWatchExits();
  const events = useAnchor((state) => state.events);
  const close = () => open(null);
  if (opened === null || opened === 'adjust') return null;
  if (opened === 'bedside') return <Bedside practice={session.practice} onClose={close} />;
  return (
    <Sheet
      key={opened}
      title={t(opened === 'more' ? 'anchor.title' : `anchor.watch.${opened}`)}
      onClose={close}
      footer={opened === 'ready' && <Button label={t('common.done')} onPress={close} />}
    >
      {opened === 'sound' && <AlarmChoices />}
      {opened === 'ready' && <ReadinessList />}
      {opened === 'pointer' && <AnchorPointer radiusM={session.radiusM} />}
      {opened === 'more' && (
        <>
          <RowCard>
            {(['ready', 'bedside', 'pointer'] as const).map((what) => (
              <Row
                key={what}
                icon={ICONS[what]}
                label={t(`anchor.watch.${what}`)}
                summary={t(`anchor.watch.${what}Summary`)}
                onPress={() => open(what)}
              />
            ))}
            <Row
              icon="replay"
              label={t('anchor.watch.reAnchor')}
              summary={t('anchor.watch.reAnchorSummary')}
              onPress={reAnchor}
            />
          </RowCard>
          {children}
          <Heading title={t('anchor.watch.log')} />
          <EventLog armedAt={session.armedAt} events={events} />
        </>
      )}
    </Sheet>
  );
}
