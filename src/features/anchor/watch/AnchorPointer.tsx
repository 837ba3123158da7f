import { t } from '../../../i18n';
import { Inline, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { CompassRose } from '../../compass/CompassRose';
import { useCompassTurn } from '../../compass/useCompassTurn';
import { useWatchStatus } from '../useWatchStatus';
import { WatchReadouts } from '../WatchReadouts';

/** With this much room beside the compass, the readouts stand there. */
const READOUTS_DP = 320;

/** For motoring up to the anchor. */
export function AnchorPointer({ radiusM }: { radiusM: number }) {
  const { lying } = useWatchStatus();
  const { upDeg, reference } = useCompassTurn(lying?.fix.cogDeg ?? null);
  return (
    <Inline wrap style={{ justifyContent: 'center' }}>
      <CompassRose
        label={t('anchor.watch.pointer')}
        upDeg={upDeg}
        bearingDeg={lying?.toAnchorDeg ?? null}
        live
      />
      <Stack style={{ flexBasis: READOUTS_DP, flexGrow: 1, flexShrink: 1 }}>
        <Text kind="chip" centred>
          {t(`compass.${reference}.title`)}
        </Text>
        <WatchReadouts radiusM={radiusM} />
      </Stack>
    </Inline>
  );
}
