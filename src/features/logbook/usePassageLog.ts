import { useState } from 'react';
import { useRecords } from '../../hooks/useRecords';
import { readEntries, readPassage } from '../../services/db/logbook';

const FIRST_ENTRIES = 40;

async function readLog(id: string | null, least: number) {
  const [passage, entries] = await Promise.all([readPassage(id), readEntries(id, least)]);
  return { id, passage, entries, complete: entries.length <= least };
}

/** A passage with its newest days. Older ones are read as they are scrolled to, so a long one opens as fast. */
export function usePassageLog(id: string | null) {
  const [least, setLeast] = useState(FIRST_ENTRIES);
  const fresh = useRecords('logbook', readLog, id, least);
  // What was read stays on screen while more is being read.
  const [log, setLog] = useState(fresh);
  if (fresh && fresh !== log) setLog(fresh);
  if (log?.id !== id) return undefined;
  return {
    ...log,
    readOlder: () => !log.complete && setLeast(2 * log.entries.length),
    dropOlder: () => setLeast(FIRST_ENTRIES),
  };
}

export type ShownLog = NonNullable<ReturnType<typeof usePassageLog>>;
