import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../i18n';
import { COLUMN_DP, CORNER, HEADER_DP, SPACE } from '../theme/sizes';
import { Button } from './Button';
import { Icon } from './Icon';
import { Inline } from './Stack';
import { useStatusLook } from './status';
import { Text } from './Text';
import { dismissToast, useToast } from './toast';
import { Touchable } from './Touchable';

const BRIEF_MS = 4500;
/** For an error, or an offer to undo. */
const LONG_MS = 20_000;

/** Under the header, where neither the keyboard nor a screen's main button is. */
export function ToastLayer() {
  const { shown } = useToast();
  const { top } = useSafeAreaInsets();
  const { icon, ink, bodyInk, surface } = useStatusLook(shown?.tone ?? 'good');
  useEffect(() => {
    if (!shown) return;
    AccessibilityInfo.announceForAccessibility(shown.text);
    const timer = setTimeout(dismissToast, shown.tone === 'danger' || shown.action ? LONG_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  if (!shown) return null;
  const { text, action } = shown;
  return (
    <View style={[styles.layer, { top: top + HEADER_DP }]}>
      <Inline role="status" style={[styles.toast, surface]}>
        <Icon name={icon} ink={ink} />
        <Text ink={bodyInk} style={styles.text}>
          {text}
        </Text>
        {action && (
          <Button
            look="outlined"
            label={action.label}
            onPress={() => {
              dismissToast();
              return action.onPress();
            }}
          />
        )}
        <Touchable aria-label={t('common.close')} onPress={dismissToast} style={styles.close}>
          <Icon name="close" ink={ink} />
        </Touchable>
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: SPACE.sm,
    right: SPACE.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: COLUMN_DP,
    paddingLeft: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.control,
  },
  text: { flex: 1 },
  close: { alignItems: 'center', justifyContent: 'center' },
});
