import { useState } from 'react';
import { SetupView } from '../features/anchor/setup/SetupView';
import { AdjustView } from '../features/anchor/watch/AdjustView';
import type { Opened } from '../features/anchor/watch/WatchSheets';
import { WatchView } from '../features/anchor/watch/WatchView';
import { useAnchor, useArmedSession } from '../store/anchor';

export function AnchorScreen() {
  const session = useArmedSession();
  const previousId = useAnchor((state) => state.session?.previousId);
  // What was open belongs to one watch, and does not greet the next.
  const [shown, setShown] = useState<{ sessionId?: string; opened: Opened }>({ opened: null });
  if (!session)
    return (
      <SetupView key={previousId ?? ''} onArmed={(sessionId) => setShown({ sessionId, opened: 'ready' })} />
    );

  const opened = shown.sessionId === session.id ? shown.opened : null;
  const open = (what: Opened) => setShown({ sessionId: session.id, opened: what });
  return opened === 'adjust' ? (
    <AdjustView session={session} onClose={() => open(null)} />
  ) : (
    <WatchView session={session} opened={opened} open={open} />
  );
}
