import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { t } from '../i18n';
import type { LengthUnit } from '../lib/units/measures';
import { FONT } from '../theme/fonts';
import { FIXED_ROW_FONT_SCALE, SPACE, TOUCH_DP } from '../theme/sizes';
import { usePalette } from '../theme/theme';
import { Text } from '../ui/Text';
import { roundDistance } from './distances';
import { metresPerDpOf, type Viewpoint } from './viewpoint';

const LONGEST_BAR_DP = 90;
/** The height that framing leaves for the legend. */
export const LEGEND_DP = 24;

type Props = {
  view: Viewpoint;
  unit: LengthUnit;
  warning?: string;
  credits: readonly string[];
  /** Leaves room underneath, for Google's logo. */
  liftDp?: number;
};

/** North arrow, scale bar, and what the chart is made from. */
export function Legend({ view, unit, warning, credits, liftDp = 0 }: Props) {
  const { page, text } = usePalette();
  const metresPerDp = metresPerDpOf(view);
  const bar = roundDistance(LONGEST_BAR_DP * metresPerDp, unit);
  const credit = uniq(compact(credits)).join(' · ');
  const backing = <View style={[styles.backing, { backgroundColor: page }]} />;
  return (
    <View style={[styles.corner, { bottom: SPACE.xs + liftDp }]}>
      <View style={styles.plate}>
        {backing}
        <View style={styles.north}>
          <Svg width={10} height={14} viewBox="0 0 10 14">
            <Path d="M5 0L10 14L5 10.5L0 14Z" fill={text} />
          </Svg>
          <Small>{t('map.north')}</Small>
        </View>
        <View accessible aria-label={t('map.scale', { distance: bar.write(1) })} style={styles.scale}>
          <View
            testID="scale-bar"
            style={[styles.bar, { width: bar.metres / metresPerDp, borderColor: text }]}
          />
          <Small>{bar.write(1)}</Small>
        </View>
        {!!warning && <Small quiet>{warning}</Small>}
      </View>
      {!!credit && (
        <View style={styles.plate}>
          {backing}
          <Text ink="quiet" allowFontScaling={false} style={styles.credit}>
            {credit}
          </Text>
        </View>
      )}
    </View>
  );
}

function Small({ quiet, children }: { quiet?: boolean; children: string }) {
  return (
    <Text kind="tab" ink={quiet ? 'quiet' : 'text'} maxFontSizeMultiplier={FIXED_ROW_FONT_SCALE}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    left: SPACE.xs,
    right: TOUCH_DP + SPACE.md,
    alignItems: 'flex-start',
    gap: 2,
    pointerEvents: 'none',
  },
  plate: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    maxWidth: '100%',
    columnGap: SPACE.md,
    paddingHorizontal: 6,
    paddingVertical: 3,
  },
  backing: { position: 'absolute', inset: 0, borderRadius: 6, opacity: 0.85 },
  north: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  scale: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  bar: { height: 7, borderWidth: 1.5, borderTopWidth: 0 },
  credit: { fontFamily: FONT.regular, fontSize: 10, lineHeight: 12 },
});
