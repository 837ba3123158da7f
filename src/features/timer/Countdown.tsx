import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { t } from '../../i18n';
import { writeClock } from '../../i18n/write';
import type { WatchTimer } from '../../lib/timer/watchTimer';
import { MINUTE_MS, SECOND_MS } from '../../lib/units/time';
import { FIXED_ROW_FONT_SCALE } from '../../theme/sizes';
import { usePalette } from '../../theme/theme';
import { Text } from '../../ui/Text';

const SIZE_DP = 248;
const RING_DP = 10;
const CENTRE_DP = SIZE_DP / 2;
const RADIUS_DP = CENTRE_DP - RING_DP / 2;
const ROUND_DP = 2 * Math.PI * RADIUS_DP;

/** Rounded up, so that 00:00 is the alarm. */
function writeLeft(leftMs: number) {
  const seconds = Math.ceil(leftMs / SECOND_MS);
  return [Math.floor(seconds / 60), seconds % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

/** The time left, in a ring that empties with it. */
export function Countdown({ timer: { presetMin, state, endsAt, leftMs } }: { timer: WatchTimer }) {
  const { accent, outline, divider } = usePalette();
  const running = state === 'running';
  const ring = { cx: CENTRE_DP, cy: CENTRE_DP, r: RADIUS_DP, fill: 'none', strokeWidth: RING_DP };
  return (
    <View accessible role="timer" style={styles.face}>
      <Svg width={SIZE_DP} height={SIZE_DP} style={styles.ring}>
        <Circle {...ring} stroke={divider} />
        <Circle
          {...ring}
          stroke={running ? accent : outline}
          strokeDasharray={[(ROUND_DP * leftMs) / (presetMin * MINUTE_MS), ROUND_DP]}
        />
      </Svg>
      <Text kind="label" maxFontSizeMultiplier={FIXED_ROW_FONT_SCALE}>
        {t(`timer.state.${state}`)}
      </Text>
      <Text kind="giant" ink={running ? 'text' : 'quiet'} maxFontSizeMultiplier={FIXED_ROW_FONT_SCALE}>
        {writeLeft(leftMs)}
      </Text>
      <Text ink="quiet" maxFontSizeMultiplier={FIXED_ROW_FONT_SCALE}>
        {endsAt ? t('timer.ringsAt', { time: writeClock(endsAt) }) : t('timer.silent')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    width: SIZE_DP,
    height: SIZE_DP,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  // From twelve o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
