import { t } from '../../i18n';
import { changeSettings } from '../../services/settings';
import { useAnchor } from '../../store/anchor';
import { useSettings } from '../../store/settings';
import { toast } from '../../ui/toast';

/**
 * Whether the last alarm rang on what looked like a GPS jump. It is read from the record, since a jump is over before
 * the skipper is awake. A boat that has stayed outside since has outlived that excuse.
 */
export const useRangOnJump = () =>
  useAnchor(({ events, watch }) => {
    const rang = events.findLast((event) => event.kind === 'drag' || event.kind === 'sector');
    const stayedOut = (watch?.drift.dragging || watch?.drift.inSector) && !watch.looksLikeJump;
    return !!rang && 'jump' in rang && !!rang.jump && !stayedOut;
  });

export function useJumpOffer() {
  const ignored = useSettings((settings) => settings.ignoreJumps);
  return useRangOnJump() && !ignored;
}

export async function ignoreJumps() {
  await changeSettings({ ignoreJumps: true });
  toast(t('anchor.alarm.jumpsIgnored'), {
    action: { label: t('common.undo'), onPress: () => changeSettings({ ignoreJumps: false }) },
  });
}
