import { FIXED_ROW_FONT_SCALE } from '../../theme/sizes';
import { Icon } from '../../ui/Icon';
import { Inline } from '../../ui/Stack';
import { useStatusLook } from '../../ui/status';
import { Text } from '../../ui/Text';
import { useWatchStatus } from './useWatchStatus';

/** One short word fits at title size beside the header's buttons. */
const SHORT_CHARS = 8;

export function StatusLine() {
  const { tone, words } = useWatchStatus();
  return (
    <Inline grow role="status" aria-live="polite">
      <Icon name={useStatusLook(tone).icon} ink={tone} size={26} />
      <Text
        kind={words.length > SHORT_CHARS ? 'strong' : 'title'}
        role="heading"
        ink={tone}
        numberOfLines={2}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={FIXED_ROW_FONT_SCALE}
        style={{ flex: 1 }}
      >
        {words}
      </Text>
    </Inline>
  );
}
