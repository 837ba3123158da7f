import { Portal } from '@gorhom/portal';
import { Pressable, StyleSheet } from 'react-native';
import { t } from '../../../i18n';
import { writeLength } from '../../../i18n/write';
import { useUnits } from '../../../store/settings';
import { PALETTES } from '../../../theme/palettes';
import { SPACE } from '../../../theme/sizes';
import { ThemeChoice } from '../../../theme/theme';
import { Text } from '../../../ui/Text';
import { useBackButton } from '../../../ui/useBackButton';
import { useWatchStatus } from '../useWatchStatus';

/** Red on black in any theme, and nearly empty: it stays lit beside a sleeping crew. */
export function Bedside({ practice, onClose }: { practice: boolean; onClose: () => void }) {
  const { words, lying } = useWatchStatus();
  const distance = writeLength(lying?.distanceM, useUnits().length);
  useBackButton(onClose);
  return (
    <Portal>
      <ThemeChoice value="night">
        <Pressable
          role="button"
          aria-label={`${words}, ${distance}. ${t('anchor.watch.leaveBedside')}`}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.dark]}
        >
          {practice && <Text kind="label">{t('anchor.practice.label')}</Text>}
          <Text kind="title" role="none" ink="quiet" centred>
            {words}
          </Text>
          <Text kind="giant" ink="quiet">
            {distance}
          </Text>
        </Pressable>
      </ThemeChoice>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dark: {
    backgroundColor: PALETTES.night.page,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
});
