import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../i18n';
import { CORNER, SPACE, TOUCH_DP } from '../theme/sizes';
import { usePalette } from '../theme/theme';
import { IconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable, type Tap } from '../ui/Touchable';

type Props = {
  taken: boolean;
  onRefit: () => void;
  onZoom: (factor: number) => void;
  onGoogle: boolean;
  /** Absent where Google's map is not to be had. */
  onSwitch?: Tap;
};

export const Controls = memo(function Controls({ taken, onRefit, onZoom, onGoogle, onSwitch }: Props) {
  const { accent, panel, outline, divider } = usePalette();
  const plain = { backgroundColor: panel, borderColor: outline };
  return (
    <View style={styles.column}>
      <View style={styles.zoom}>
        <View style={[StyleSheet.absoluteFill, styles.edged, plain]} />
        <View style={[styles.rule, { backgroundColor: divider }]} />
        <ZoomButton icon="add" label={t('map.zoomIn')} onPress={() => onZoom(2)} />
        <ZoomButton icon="remove" label={t('map.zoomOut')} onPress={() => onZoom(1 / 2)} />
      </View>
      <Touchable
        aria-label={t('map.refit')}
        onPress={onRefit}
        style={[styles.key, styles.edged, taken ? { backgroundColor: accent, borderColor: accent } : plain]}
      >
        <Icon name="filter-center-focus" ink={taken ? 'onFill' : 'quiet'} />
        {taken && (
          <Text kind="tab" ink="onFill" allowFontScaling={false}>
            {t('map.refit')}
          </Text>
        )}
      </Touchable>
      {onSwitch && (
        <IconButton
          look="outlined"
          icon={onGoogle ? 'grid-on' : 'satellite-alt'}
          label={t(onGoogle ? 'map.usePlot' : 'map.useGoogle')}
          onPress={onSwitch}
        />
      )}
    </View>
  );
});

function ZoomButton({ icon, label, onPress }: { icon: 'add' | 'remove'; label: string; onPress: Tap }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.key}>
      <Icon name={icon} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // From the bottom up. On a very low chart the last button starts a second column.
  column: {
    position: 'absolute',
    top: SPACE.sm,
    right: SPACE.sm,
    bottom: SPACE.sm,
    width: 2 * TOUCH_DP + SPACE.sm,
    flexDirection: 'column-reverse',
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
  edged: { borderWidth: 1, borderRadius: CORNER.control },
  key: { alignItems: 'center', justifyContent: 'center' },
  zoom: { width: TOUCH_DP },
  rule: { position: 'absolute', top: TOUCH_DP, left: SPACE.sm, right: SPACE.sm, height: 1 },
});
