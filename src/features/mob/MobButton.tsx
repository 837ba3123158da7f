import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { raiseMob } from '../../services/mob/commands';
import { CORNER, FIXED_ROW_FONT_SCALE, SPACE } from '../../theme/sizes';
import { usePalette } from '../../theme/theme';
import { withdrawQuestion } from '../../ui/confirm';
import { Icon } from '../../ui/Icon';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { dismissToast } from '../../ui/toast';
import { Touchable } from '../../ui/Touchable';

function press() {
  raiseMob();
  // Both are drawn above the incident, and would hide its distance and bearing.
  withdrawQuestion();
  dismissToast();
}

function LargeFace() {
  return (
    <Inline gap="md" style={styles.large}>
      <Icon name="support" ink="onMob" size={40} />
      <Text kind="readout" ink="onMob">
        {t('mob.button')}
      </Text>
      <Stack gap="xs" style={{ flexShrink: 1 }}>
        <Text kind="strong" ink="onMob">
          {t('mob.title')}
        </Text>
        <Text kind="hint" ink="onMob">
          {t('mob.largeHint')}
        </Text>
      </Stack>
    </Inline>
  );
}

export function MobButton({ large }: { large?: boolean }) {
  const surface = { backgroundColor: usePalette().mob, borderRadius: large ? CORNER.card : CORNER.control };
  return (
    <Touchable aria-label={t('mob.buttonName')} onPress={press} style={[surface, styles.centred]}>
      {large ? (
        <LargeFace />
      ) : (
        <Text kind="section" role="none" ink="onMob" centred maxFontSizeMultiplier={FIXED_ROW_FONT_SCALE}>
          {t('mob.button')}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: 'center' },
  large: { minHeight: 88, padding: SPACE.md, justifyContent: 'center' },
});
