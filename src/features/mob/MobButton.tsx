import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { raiseMob } from '../../services/mob/commands';
import { CORNER, FIXED_ROW_FONT_SCALE, SPACE } from '../../theme/sizes';
import { usePalette } from '../../theme/theme';
import { withdrawQuestion } from '../../ui/confirm';
import { Icon } from '../../ui/Icon';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { dismissToast } from '../../ui/toast';
import { Touchable } from '../../ui/Touchable';

function press() {
  raiseMob();
  // Both are drawn above the incident, and would hide its distance and bearing.
  withdrawQuestion();
  dismissToast();
}

export function MobButton({ large }: { large?: boolean }) {
  return (
    <Touchable
      aria-label={t('mob.buttonName')}
      onPress={press}
      style={[styles.button, large && styles.large, { backgroundColor: usePalette().mob }]}
    >
      {large ? (
        <>
          <Icon name="support" ink="onMob" size={40} />
          <Text kind="readout" ink="onMob">
            {t('mob.button')}
          </Text>
          <Stack gap="xs" style={styles.words}>
            <Text kind="strong" ink="onMob">
              {t('mob.title')}
            </Text>
            <Text kind="hint" ink="onMob">
              {t('mob.largeHint')}
            </Text>
          </Stack>
        </>
      ) : (
        <Text kind="section" role="none" ink="onMob" maxFontSizeMultiplier={FIXED_ROW_FONT_SCALE}>
          {t('mob.button')}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control,
  },
  large: { minHeight: 88, gap: SPACE.md, padding: SPACE.md, borderRadius: CORNER.card },
  words: { flexShrink: 1 },
});
