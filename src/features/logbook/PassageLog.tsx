import dropRightWhile from 'lodash/dropRightWhile';
import { useCallback, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import type { Day } from '../../lib/calendar/day';
import { daysUnderWay, logByDay, type LogDay } from '../../lib/logbook/days';
import type { LogEntry } from '../../lib/logbook/entry';
import { entryOn } from '../../services/logbook/entries';
import { Page, pageColumn } from '../../ui/Page';
import { Stack } from '../../ui/Stack';
import { LocationNotice } from '../location/LocationNotice';
import { DayHeading } from './DayHeading';
import { EntryRow } from './EntryRow';
import { EntrySheet } from './EntrySheet';
import { LogButtons } from './LogButtons';
import { NoteSheet } from './NoteSheet';
import { PassageCard } from './PassageCard';
import { PassageTools } from './PassageTools';
import type { ShownLog } from './usePassageLog';

type Line = LogDay<LogEntry> | LogEntry;
type Writing = { entry: LogEntry; as: 'note' | 'missed' | 'correction' };

/** In screens' heights, about the one in view. */
const DRAWN_SCREENS = 7;

const keyOf = (line: Line) => ('day' in line ? line.day : line.id);

/** A passage's entries by day, newest first; with no passage, those that belong to none. */
export function PassageLog({ passage, entries, complete, readOlder, dropOlder }: ShownLog) {
  const list = useRef<FlatList<Line>>(null);
  const [writing, setWriting] = useState<Writing>();
  const today = useToday();
  const lines = useMemo(() => {
    const days = logByDay(entries, passage ? daysUnderWay(passage, today) : []);
    // A day that has yet to be read is not a day with no entry.
    const known = complete ? days : dropRightWhile(days, (day) => !day.entries.length);
    return known.flatMap((day): Line[] => [day, ...day.entries]);
  }, [entries, complete, passage, today]);

  const passageId = passage?.id;
  const correct = useCallback((entry: LogEntry) => setWriting({ entry, as: 'correction' }), []);
  const writeUp = useCallback(
    (day: Day) => passageId && setWriting({ entry: entryOn(passageId, day), as: 'missed' }),
    [passageId],
  );
  function showNewest() {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    dropOlder();
  }
  const close = () => setWriting(undefined);
  const open = passage?.status === 'open';

  return (
    <Page
      bare
      title={t(passage ? 'logbook.passage.title' : 'logbook.loose.title')}
      tools={passage && <PassageTools passage={passage} />}
      footer={
        open && (
          <LogButtons
            passageId={passage.id}
            onNote={(entry) => setWriting({ entry, as: 'note' })}
            onLogged={showNewest}
          />
        )
      }
    >
      <FlatList
        ref={list}
        testID="log"
        data={lines}
        keyExtractor={keyOf}
        windowSize={DRAWN_SCREENS}
        onEndReached={readOlder}
        onEndReachedThreshold={DRAWN_SCREENS}
        contentContainerStyle={[pageColumn, styles.lines]}
        ListHeaderComponent={
          <Stack>
            {open && <LocationNotice />}
            <PassageCard passage={passage} />
          </Stack>
        }
        renderItem={({ item }) =>
          'day' in item ? (
            <DayHeading day={item.day} entryCount={item.entries.length} onWriteUp={writeUp} />
          ) : (
            <EntryRow entry={item} onOpen={correct} />
          )
        }
      />
      {writing?.as === 'note' && <NoteSheet entry={writing.entry} onSaved={showNewest} onClose={close} />}
      {writing && writing.as !== 'note' && (
        <EntrySheet entry={writing.entry} isNew={writing.as === 'missed'} onClose={close} />
      )}
    </Page>
  );
}

// A virtual list does not count gaps when it measures its rows, so they bring their own margins.
const styles = StyleSheet.create({ lines: { gap: 0 } });
