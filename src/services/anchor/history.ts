import { format } from 'date-fns/format';
import { t } from '../../i18n';
import { writeDay } from '../../i18n/write';
import { anchorOf } from '../../lib/anchor/ground';
import { nightOf } from '../../lib/anchor/night';
import type { AnchorSession } from '../../lib/anchor/session';
import { fileNameFor } from '../../lib/export/fileName';
import { GPX_MIME, writeGpx } from '../../lib/export/gpx';
import { unbrokenRuns } from '../../lib/fix/runs';
import { deleteSession } from '../db/anchor';
import { readPoints } from '../db/points';
import { shareSheet } from '../device/shareSheet';
import { raiseAnchor } from './commands';
import { anchorState } from './state';

const fileName = (session: AnchorSession, extension: string) =>
  fileNameFor(`${t('anchor.history.one')} ${format(session.droppedAt, 'yyyy-MM-dd HHmm')}`, extension);

export async function shareAsGpx(session: AnchorSession) {
  const mark = { ...anchorOf(session), t: session.droppedAt, name: t('anchor.chart.anchor') };
  const gpx = writeGpx(
    `${t('anchor.history.one')} ${writeDay(session.droppedAt)}`,
    unbrokenRuns(await readPoints(session.id)),
    [mark],
  );
  await shareSheet.text(gpx, { name: fileName(session, 'gpx'), mime: GPX_MIME });
}

/** As `npm run replay` reads it. */
export async function shareForReplay(session: AnchorSession) {
  const startT = session.armedAt ?? session.droppedAt;
  const fixes = (await readPoints(session.id)).filter((fix) => fix.t >= startT);
  await shareSheet.text(JSON.stringify(nightOf(session, fixes, startT)), {
    name: fileName(session, 'json'),
    mime: 'application/json',
  });
}

/** A mark that was never watched is no anchorage, and leaves no record. */
export async function cancelMark() {
  const { session, watch } = anchorState.getState();
  if (!session || watch) return;
  await raiseAnchor();
  if (!session.practice && session.armedAt === null) await deleteSession(session.id);
}
