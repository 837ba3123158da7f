import { t } from '../../../i18n';
import { adjustAnchor, type Plan } from '../../../services/anchor/commands';
import { anchorState } from '../../../services/anchor/state';
import { toast } from '../../../ui/toast';

/** Changes the running watch, and offers to put it back. */
export async function applyPlan(plan: Plan, said: string) {
  const before = anchorState.getState().session;
  if (!before) return;
  const undo = () => anchorState.getState().session?.id === before.id && adjustAnchor(before);
  toast(said, { action: { label: t('common.undo'), onPress: undo } });
  await adjustAnchor(plan);
}
