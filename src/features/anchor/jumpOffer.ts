import { create } from 'zustand';
import { t } from '../../i18n';
import { changeSettings } from '../../services/settings';
import { useSettings } from '../../store/settings';
import { toast } from '../../ui/toast';

const useJumpedSession = create<{ id: string | null }>(() => ({ id: null }));

/** Notes that this watch's latest alarm did, or did not, look like a GPS jump. */
export const noteJump = (id: string | null) => useJumpedSession.setState({ id });

export function useJumpOffer(sessionId: string) {
  const ignored = useSettings((settings) => settings.ignoreJumps);
  return useJumpedSession().id === sessionId && !ignored;
}

export async function ignoreJumps() {
  await changeSettings({ ignoreJumps: true });
  toast(t('anchor.alarm.jumpsIgnored'), {
    action: { label: t('common.undo'), onPress: () => changeSettings({ ignoreJumps: false }) },
  });
}
