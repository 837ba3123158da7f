import { View } from 'react-native';
import { t } from '../../i18n';
import { inLine } from '../../i18n/inLine';
import { writeClock, writeDay } from '../../i18n/write';
import { doubtAbout, type ChartArea } from '../../lib/tiles/area';
import { resumeDownload } from '../../services/charts/download';
import { deleteArea } from '../../services/charts/jobs';
import { CORNER } from '../../theme/sizes';
import { usePalette } from '../../theme/theme';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { confirm } from '../../ui/confirm';
import { Notice } from '../../ui/Notice';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useShowOnChart } from './chartView';
import { writeBytes, writeCount, writeFault, writeLayer, writeLayers, writeTiles } from './words';

const BAR_DP = 10;

function Progress({ area: { name, doneCount, tileCount } }: { area: ChartArea }) {
  const { accent, outline } = usePalette();
  const percent = Math.floor((100 * doneCount) / tileCount);
  return (
    <Stack gap="xs">
      <View
        role="progressbar"
        aria-label={name}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={{
          height: BAR_DP,
          borderWidth: 1,
          borderColor: outline,
          borderRadius: CORNER.round,
          overflow: 'hidden',
        }}
      >
        <View style={{ flex: 1, width: `${percent}%`, backgroundColor: accent }} />
      </View>
      <Text kind="hint">
        {t('charts.areas.progress', { done: writeCount(doneCount), tiles: writeTiles(tileCount) })}
      </Text>
    </Stack>
  );
}

function warningsOf({ state, fault, waitUntil, parts }: ChartArea): string[] {
  if (fault && waitUntil)
    return [`${writeFault(fault)} ${t('charts.areas.willRetry', { time: writeClock(waitUntil) })}`];
  if (fault) return [writeFault(fault)];
  return parts.flatMap((part) => {
    const doubt = state === 'ready' && doubtAbout(part);
    return doubt ? t(`charts.areas.${doubt}`, { layer: writeLayer(part.layer) }) : [];
  });
}

async function askToDelete({ id, name, state }: ChartArea) {
  const words = state === 'ready' || state === 'stopped' ? 'delete' : 'cancel';
  const agreed = await confirm({
    title: t(`charts.areas.${words}.title`),
    text: t(`charts.areas.${words}.text`, { name }),
    yes: t(`charts.areas.${words}.yes`),
    no: t(`charts.areas.${words}.no`),
    destructive: true,
  });
  if (agreed) await deleteArea(id);
}

export function AreaCard({ area }: { area: ChartArea }) {
  const showOnChart = useShowOnChart();
  const { id, name, state, fault, spans, parts } = area;
  const warnings = warningsOf(area);
  const ready = state === 'ready';
  const [from, to] = [spans[0]?.z ?? 0, spans.at(-1)?.z ?? 0];
  const zooms = t('charts.areas.zooms', { count: to - from + 1, from, to });
  return (
    <Card>
      <Stack gap="xs" role="group" aria-label={name}>
        <Text kind="section">{name}</Text>
        <Text kind="hint">{inLine(writeLayers(parts), zooms, writeDay(area.createdAt))}</Text>
      </Stack>
      <Inline wrap>
        <Chip
          tone={warnings.length ? 'caution' : ready ? 'good' : 'accent'}
          label={t(`charts.areas.state.${area.waitUntil ? 'waiting' : state}`)}
        />
        <Text>{inLine(writeBytes(area.bytes), ready && writeTiles(area.tileCount))}</Text>
      </Inline>
      {!ready && <Progress area={area} />}
      {warnings.map((text) => (
        <Notice key={text} tone="caution" text={text} />
      ))}
      <Inline>
        {ready && (
          <Button
            grow
            look="outlined"
            label={t('charts.show')}
            onPress={() => showOnChart({ kind: 'area', id })}
          />
        )}
        {(state === 'stopped' || fault?.kind === 'unreachable') && (
          <Button grow look="outlined" label={t('charts.areas.resume')} onPress={() => resumeDownload(id)} />
        )}
        <Button
          grow
          look="dangerOutlined"
          label={t(ready || state === 'stopped' ? 'common.delete' : 'common.cancel')}
          onPress={() => askToDelete(area)}
        />
      </Inline>
    </Card>
  );
}
