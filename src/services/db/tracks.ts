import { NO_LINE, type TrackLine } from '../../lib/tracks/line';
import type { Recording, RecordingStep } from '../../lib/tracks/recording';
import type { Track } from '../../lib/tracks/track';
import { put, read, write } from './connection';
import { putPoint } from './points';
import { getState, putState } from './runningState';

const STATE_NAME = 'trackRecording';
/** Few enough that a fix waiting in the queue is not held up. */
const POINTS_PER_DELETE = 2000;

export const readSavedTracks = () =>
  read((sql) => sql.getAllAsync<Track>("SELECT * FROM tracks WHERE state = 'saved' ORDER BY startedAt DESC"));

async function readTrackLine(id: string): Promise<TrackLine> {
  const row = await read((sql) =>
    sql.getFirstAsync<{ json: string }>('SELECT json FROM trackLines WHERE trackId = ?', [id]),
  );
  return row ? (JSON.parse(row.json) as TrackLine) : NO_LINE;
}

export async function readDrawnTrack(id: string | null) {
  const track =
    id && (await read((sql) => sql.getFirstAsync<Track>('SELECT * FROM tracks WHERE id = ?', [id])));
  return track ? { track, line: await readTrackLine(track.id) } : null;
}

export async function readRecording(): Promise<Recording | null> {
  const running = await read((sql) => getState<Omit<Recording, 'line'>>(sql, STATE_NAME));
  return running && { ...running, line: await readTrackLine(running.track.id) };
}

/** The line is written only when it is no longer `storedLine`. */
export function writeRecording({ recording, believed }: RecordingStep, storedLine?: TrackLine) {
  const { line, ...running } = recording;
  const { track } = running;
  const saved = track.state === 'saved';
  return write(saved ? 'tracks' : [], async (sql) => {
    await put(sql, 'tracks', track);
    await putState(sql, STATE_NAME, saved ? null : running);
    if (line !== storedLine) await put(sql, 'trackLines', { trackId: track.id, json: JSON.stringify(line) });
    for (const fix of believed) await putPoint(sql, 'track', track.id, fix);
  });
}

export const renameTrack = (id: string, name: string) =>
  write('tracks', (sql) => sql.runAsync('UPDATE tracks SET name = ? WHERE id = ?', [name, id]));

/** Its points are left for `sweepDeletedTracks`. */
export const unlistTrack = (id: string) =>
  write('tracks', async (sql) => {
    await put(sql, 'deletedTracks', { id });
    await sql.runAsync('DELETE FROM tracks WHERE id = ?', [id]);
  });

/** Deletes the points of deleted tracks, in many short jobs. */
export async function sweepDeletedTracks(): Promise<void> {
  const more = await read(async (sql) => {
    const deleted = await sql.getFirstAsync<{ id: string }>('SELECT id FROM deletedTracks');
    if (!deleted) return false;
    const { changes } = await sql.runAsync(
      'DELETE FROM trackPoints WHERE id IN (SELECT id FROM trackPoints WHERE parentId = ? LIMIT ?)',
      [deleted.id, POINTS_PER_DELETE],
    );
    if (changes === 0) await sql.runAsync('DELETE FROM deletedTracks WHERE id = ?', [deleted.id]);
    return true;
  });
  if (more) await sweepDeletedTracks();
}
