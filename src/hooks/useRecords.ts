import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { t } from '../i18n';
import { writeCause } from '../i18n/write';
import type { Subject } from '../services/db/connection';
import { useWriteCounts } from '../store/storage';
import { toast } from '../ui/toast';

/**
 * What `load(...args)` gives, read again after each write to its subjects. Undefined until it is first read for
 * these arguments; a failure is shown to the skipper.
 */
export function useRecords<Args extends (string | number | boolean | null)[], Records>(
  subjects: Subject | Subject[],
  load: (...args: Args) => Promise<Records>,
  ...args: Args
): Records | undefined {
  const writes = useWriteCounts((counts) =>
    [subjects].flat().reduce((sum, subject) => sum + (counts[subject] ?? 0), 0),
  );
  const key = JSON.stringify(args);
  const [loaded, setLoaded] = useState<{ key: string; records: Records }>();
  // Not React's useEffectEvent, which keeps its first function inside a memo().
  const loadNow = useLatestCallback(() => load(...args));
  useEffect(() => {
    let wanted = true;
    loadNow().then(
      (records) => wanted && setLoaded({ key, records }),
      (error: unknown) => toast(t('common.cannotRead', { cause: writeCause(error) }), { tone: 'danger' }),
    );
    return () => {
      wanted = false;
    };
  }, [key, writes, loadNow]);
  return loaded?.key === key ? loaded.records : undefined;
}
