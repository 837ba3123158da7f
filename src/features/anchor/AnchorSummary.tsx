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
  const off = status === 'off';
  const sideInk = off ? 'quiet' : bodyInk;
  const card = useCardSurface();
  const detail = status === 'off' || status === 'marked' ? t(`anchor.summary.${status}`) : lyingWords;
  return (
    <Touchable onPress={useWatchExits().goToAnchor} style={[card, !off && surface]}>
      <Inline gap="md" style={{ padding: SPACE.lg }}>
        <Icon name="anchor" ink={ink} size={36} />
        <Stack gap="xs" grow>
          <Text kind="label" ink={sideInk}>
            {t(practice ? 'anchor.practice.label' : 'anchor.title')}
          </Text>
          <Text kind="section" role="none" ink={off ? 'text' : ink}>
            {words}
          </Text>
          {!!detail && (
            <Text kind="hint" ink={sideInk}>
              {detail}
            </Text>
          )}
        </Stack>
        <Icon name="chevron-right" ink={sideInk} />
      </Inline>
    </Touchable>
  );
}
