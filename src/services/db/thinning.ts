import { LOST_MS, WORST_USABLE_ACCURACY_M } from '../../lib/fix/fix';
import { write } from './connection';

/** Two points kept from neighbouring spans are then too close to be drawn as a gap. */
const SPAN_MS = LOST_MS / 2;

/** Frees space by keeping one usable point in 30 s from before `beforeT`. Doing it again takes nothing more. */
export const thinPoints = (parentId: string, beforeT: number) =>
  write('points', (sql) =>
    sql.runAsync(
      `DELETE FROM trackPoints WHERE parentId = ?1 AND t < ?2 AND t NOT IN
        (SELECT min(t) FROM trackPoints WHERE parentId = ?1 AND accuracyM <= ?3 GROUP BY t / ${SPAN_MS})`,
      [parentId, beforeT, WORST_USABLE_ACCURACY_M],
    ),
  );
