import { t } from '../../i18n';
import { useAnchor } from '../../store/anchor';
import { SPACE } from '../../theme/sizes';
import { useCardSurface } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Inline, Stack } from '../../ui/Stack';
import { useStatusLook } from '../../ui/status';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useWatchExits } from './useWatchExits';
import { useWatchStatus } from './useWatchStatus';

/** The anchor watch's tile on Home. */
export function AnchorSummary() {
  const { status, tone, words, lyingWords } = useWatchStatus();
  const practice = useAnchor((state) => state.session?.practice);
  const { ink, bodyInk, surface } = useStatusLook(tone);
  const card = useCardSurface();
  const detail = status === 'off' || status === 'marked' ? t(`anchor.summary.${status}`) : lyingWords;
  return (
    <Touchable onPress={useWatchExits().goToAnchor} style={[card, status !== 'off' && surface]}>
      <Inline gap="md" style={{ padding: SPACE.lg }}>
        <Icon name="anchor" ink={ink} size={36} />
        <Stack gap="xs" grow>
          <Text kind="label" ink={bodyInk}>
            {t(practice ? 'anchor.practice.label' : 'anchor.title')}
          </Text>
          <Text kind="section" role="none" ink={status === 'off' ? 'text' : ink}>
            {words}
          </Text>
          {!!detail && (
            <Text kind="hint" ink={bodyInk}>
              {detail}
            </Text>
          )}
        </Stack>
        <Icon name="chevron-right" ink={bodyInk} />
      </Inline>
    </Touchable>
  );
}
