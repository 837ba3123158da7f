import { useScreenAwake } from '../../hooks/useScreenAwake';
import { t } from '../../i18n';
import { useAnchor } from '../../store/anchor';
import { ReturnBar } from '../../ui/ReturnBar';
import { useWatchExits } from './useWatchExits';
import { useWatchStatus } from './useWatchStatus';

function Bar({ practice }: { practice: boolean }) {
  const { tone, words, lyingWords } = useWatchStatus();
  const text = t(practice ? 'anchor.summary.practiceBar' : 'anchor.summary.bar', {
    status: [words, lyingWords].filter(Boolean).join(', '),
  });
  return <ReturnBar icon="anchor" tone={tone} text={text} onPress={useWatchExits().goToAnchor} />;
}

/** Always mounted with the tabs, so it also keeps the screen awake wherever the skipper goes during a watch. */
export function AnchorBar({ hidden }: { hidden: boolean }) {
  const practice = useAnchor((state) => state.session?.practice);
  useScreenAwake('anchor', practice !== undefined);
  return practice === undefined || hidden ? null : <Bar practice={practice} />;
}
