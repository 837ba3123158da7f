import type { Fix } from '../../lib/fix/fix';
import { put, read, type Sql } from './connection';

/** Few enough that a fix waiting in the queue is not held up. */
const PAGE = 5000;

export function putPoint(sql: Sql, parentType: 'anchor' | 'track', parentId: string, fix: Fix) {
  const { t, lat, lon, accuracyM, sogKn, cogDeg } = fix;
  return put(sql, 'trackPoints', { parentType, parentId, t, lat, lon, accuracyM, sogKn, cogDeg });
}

export const deletePoints = (sql: Sql, parentId: string) =>
  sql.runAsync('DELETE FROM trackPoints WHERE parentId = ?', [parentId]);

/** Hands over a parent's points after `afterT`, oldest first, a page at a time. */
export async function eachPageOfPoints(parentId: string, onPage: (fixes: Fix[]) => void, afterT = -1) {
  const page = await read((sql) =>
    sql.getAllAsync<Fix>(
      'SELECT t, lat, lon, accuracyM, sogKn, cogDeg FROM trackPoints WHERE parentId = ? AND t > ? ORDER BY t LIMIT ?',
      [parentId, afterT, PAGE],
    ),
  );
  onPage(page);
  const lastOfFullPage = page[PAGE - 1];
  if (lastOfFullPage) await eachPageOfPoints(parentId, onPage, lastOfFullPage.t);
}

export async function readPoints(parentId: string): Promise<Fix[]> {
  const pages: Fix[][] = [];
  await eachPageOfPoints(parentId, (page) => pages.push(page));
  return pages.flat();
}
