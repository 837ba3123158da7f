import { memo, useMemo } from 'react';
import { useLivePosition } from '../../hooks/useLivePosition';
import { t } from '../../i18n';
import type { Fix } from '../../lib/fix/fix';
import { rimOf } from '../../lib/tiles/area';
import type { Camera, Framing, Marker } from '../../map/scene';
import { useLayerSources, useLibrary } from '../../store/charts';
import { useOwnPosition } from '../../store/position';
import { useRecorder } from '../../store/tracks';
import { Chip } from '../../ui/Chip';
import { useRecordingLines, useSavedTrack } from '../tracks/useTrackLines';
import { recordingFlag } from '../tracks/words';
import { BOAT_ZOOM, showSubject, useChartView } from './chartView';
import { SeaChart } from './SeaChart';
import { useAreaOutlines } from './useAreaOutlines';
import { DEEPEST_OVERVIEW_ZOOM } from './useOverview';

const remember = (camera: Camera) => useChartView.setState({ camera });

/** An old position is a hollow ring, so that it never looks live. */
const boatMarker = (at: Fix, live: boolean): Marker =>
  live
    ? { id: 'boat', at, symbol: 'boat', ink: 'accent', headingDeg: at.cogDeg, name: t('charts.boat') }
    : { id: 'boat', at, symbol: 'hollow', ink: 'quiet', name: t('charts.lastPosition') };

/** The track or area that the skipper asked to see; null once it has been deleted. */
function useSubject() {
  const subject = useChartView((view) => view.subject);
  const showings = useChartView((view) => view.showings);
  const saved = useSavedTrack(subject?.kind === 'track' ? subject.id : null);
  const area = useLibrary(({ areas }) => areas.find(({ id }) => id === subject?.id));
  return useMemo(() => {
    const key = `subject ${showings}`;
    if (area) return { name: area.name, lines: [], framing: { key, points: rimOf(area.spans) } };
    const points = saved?.lines.flatMap((line) => line.points) ?? [];
    return saved && { name: saved.track.name, lines: saved.lines, framing: { key, points, paddingM: 100 } };
  }, [area, saved, showings]);
}

/** Apart, so that the clock's ticks do not draw it again. */
const DrawnChart = memo(function DrawnChart({ live }: { live: boolean }) {
  const latestUsable = useOwnPosition((position) => position.latestUsable);
  const track = useRecorder(({ recording }) => recording?.track);
  const subject = useSubject();
  const outlines = useAreaOutlines();
  const recorded = useRecordingLines();
  const scene = useMemo(
    () => ({
      lines: [...outlines, ...(subject?.lines ?? []), ...recorded],
      markers: latestUsable ? [boatMarker(latestUsable, live)] : [],
    }),
    [outlines, subject, recorded, latestUsable, live],
  );
  // With no tiles to show, the closer view would be nothing but grid.
  const zoom = useLayerSources((sources) =>
    Object.values(sources).some(Boolean) ? BOAT_ZOOM : DEEPEST_OVERVIEW_ZOOM,
  );
  const following = useMemo<Framing | null>(
    () => latestUsable && { key: 'boat', follow: latestUsable, zoom },
    [latestUsable, zoom],
  );
  return (
    <SeaChart scene={scene} framing={subject?.framing ?? following} onRegionChange={remember}>
      {subject && <Chip icon="close" label={subject.name} onPress={() => showSubject(null)} />}
      {track && <Chip icon="fiber-manual-record" {...recordingFlag(track, live)} />}
    </SeaChart>
  );
});

/** The Chart tab's chart. It follows the boat until the skipper moves it, or asks to see a track or an area. */
export function OwnChart() {
  return <DrawnChart live={useLivePosition().fix !== null} />;
}
