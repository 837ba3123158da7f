import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useNow } from '../../../hooks/useNow';
import { t } from '../../../i18n';
import { anchorOf } from '../../../lib/anchor/ground';
import { MINUTE_MS } from '../../../lib/units/time';
import { useAnchor } from '../../../store/anchor';
import { Button, IconButton } from '../../../ui/Button';
import { ChartFrame } from '../../../ui/ChartFrame';
import { Choice } from '../../../ui/Choice';
import { Page } from '../../../ui/Page';
import { Inline } from '../../../ui/Stack';
import { SeaChart } from '../../charts/SeaChart';
import { LocationNotice } from '../../location/LocationNotice';
import { NightButton } from '../../settings/NightButton';
import { useAnchorTide } from '../../tides/useAnchorTide';
import { DistanceStrip } from '../DistanceStrip';
import { EventLog } from '../EventLog';
import { layered } from '../scene/groundScene';
import { WHOLE_TRAIL, type TrailWindow } from '../scene/trailScene';
import { ScrubReadouts } from '../ScrubReadouts';
import { StatusLine } from '../StatusLine';
import { TideLines } from '../TideLines';
import { useScrub } from '../useScrub';
import { useTrail } from '../useTrail';
import { useWatchExits } from '../useWatchExits';
import { useWatchScene } from '../useWatchScene';
import { WatchReadouts } from '../WatchReadouts';
import { PracticeControls } from './PracticeControls';
import { WatchChips } from './WatchChips';
import { WatchSheets, type WatchProps } from './WatchSheets';

const WINDOWS: TrailWindow[] = [0, 1, 2, 3];
const WINDOW_NAMES = ['tenMinutes', 'hour', 'sixHours', 'all'] as const;
/** A tablet has room for what a phone keeps one tap away. */
const ROOMY_DP = 600;
/** On a lower screen the tide's lines would crowd out the chart, so they are in the sheet. */
const TALL_DP = 760;

const windowName = (window: TrailWindow) => t(`anchor.trail.window.${WINDOW_NAMES[window]}`);

export function WatchView({ session, opened, open }: WatchProps) {
  const [window, setWindow] = useState<TrailWindow>(WHOLE_TRAIL);
  const events = useAnchor((state) => state.events);
  const stay = { session, events, trail: useTrail().trail };
  const scrub = useScrub(stay);
  const { scene, points } = useWatchScene(session, window);
  const tide = useAnchorTide(anchorOf(session), session, session.soundedAt);
  const { raise } = useWatchExits();
  const now = useNow(MINUTE_MS);
  const { width, height } = useWindowDimensions();
  const roomy = Math.min(width, height) >= ROOMY_DP;

  const tideLines = <TideLines tide={tide} />;
  const tall = height >= TALL_DP;

  const tools = (
    <>
      <StatusLine />
      <NightButton />
      <IconButton icon="more-vert" label={t('anchor.watch.more')} onPress={() => open('more')} />
    </>
  );
  const chart = (
    <SeaChart scene={scrub.scene ? layered(scene, scrub.scene) : scene} framing={{ key: session.id, points }}>
      <WatchChips session={session} tide={tide} onReadiness={() => open('ready')} />
    </SeaChart>
  );
  const actions = (
    <Inline align="stretch">
      <Button grow look="outlined" label={t('anchor.watch.adjust')} onPress={() => open('adjust')} />
      <Button grow look="outlined" label={t('anchor.watch.sound')} onPress={() => open('sound')} />
      <Button
        grow
        look="dangerOutlined"
        label={t(session.practice ? 'anchor.practice.end' : 'anchor.watch.raise')}
        onPress={raise}
      />
    </Inline>
  );
  const next = ((window + 1) % WINDOWS.length) as TrailWindow;

  return (
    <Page bare tools={tools}>
      <ChartFrame chart={chart} chartShare="36%" actions={actions}>
        {session.practice ? <PracticeControls /> : <LocationNotice />}
        {scrub.moment ? <ScrubReadouts moment={scrub.moment} /> : <WatchReadouts radiusM={session.radiusM} />}
        {roomy && (
          <Choice
            label={t('anchor.trail.label')}
            hideLabel
            options={WINDOWS}
            nameOf={windowName}
            value={window}
            onChange={setWindow}
          />
        )}
        <Inline>
          <View style={{ flex: 1 }}>
            <DistanceStrip
              {...stay}
              window={window}
              untilT={Math.max(now, stay.trail.lastT)}
              heightDp={roomy ? 120 : 60}
              scrub={scrub}
            />
          </View>
          {!roomy && (
            <Button
              look="outlined"
              label={windowName(window)}
              spoken={t('anchor.trail.showing', { window: windowName(window) })}
              onPress={() => setWindow(next)}
              style={{ minWidth: 76 }}
            />
          )}
        </Inline>
        {tall && tideLines}
        {roomy && width > height && <EventLog armedAt={session.armedAt} events={events} />}
      </ChartFrame>
      <WatchSheets session={session} opened={opened} open={open}>
        {!tall && tideLines}
      </WatchSheets>
    </Page>
  );
}
