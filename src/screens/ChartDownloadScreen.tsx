import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { cameraOr } from '../features/charts/chartView';
import { DownloadSheet } from '../features/charts/DownloadSheet';
import { LayersButton } from '../features/charts/LayersButton';
import { SeaChart } from '../features/charts/SeaChart';
import { useAreaOutlines } from '../features/charts/useAreaOutlines';
import { useAreaPlan } from '../features/charts/useAreaPlan';
import { writeFault, writeLayers, writePlan } from '../features/charts/words';
import { t } from '../i18n';
import { inLine } from '../i18n/inLine';
import { writePosition } from '../lib/geo/notation';
import type { Bounds, Camera } from '../map/scene';
import { useOwnPosition } from '../store/position';
import { Button } from '../ui/Button';
import { ChartFrame } from '../ui/ChartFrame';
import { Chip } from '../ui/Chip';
import { Choice } from '../ui/Choice';
import { Notice } from '../ui/Notice';
import { Page } from '../ui/Page';
import { Text } from '../ui/Text';

const DEPTHS = [10, 12, 14, 16, 18] as const;

export function ChartDownloadScreen() {
  const navigation = useNavigation();
  const [framing] = useState(() => {
    const camera = cameraOr(useOwnPosition.getState().latestUsable);
    return camera && { key: 'start', follow: camera, zoom: camera.zoom };
  });
  const [seen, setSeen] = useState<{ camera: Camera; bounds: Bounds }>();
  const [depth, setDepth] = useState<(typeof DEPTHS)[number]>(16);
  const [confirming, setConfirming] = useState<typeof seen>();
  const lines = useAreaOutlines();
  const scene = useMemo(() => ({ lines }), [lines]);
  const { plan, fault } = useAreaPlan((confirming ?? seen)?.bounds, depth) ?? {};

  const chart = (
    <SeaChart
      scene={scene}
      framing={framing}
      onRegionChange={(camera, bounds) => setSeen({ camera, bounds })}
    >
      <Chip icon="crop-free" label={t('charts.download.inView')} />
    </SeaChart>
  );
  const action =
    fault?.kind === 'noAddress' ? (
      <Button label={t('charts.sources.title')} onPress={() => navigation.navigate('ChartSources')} />
    ) : (
      <Button
        icon="download"
        label={t('charts.download.start')}
        disabled={!plan || !!fault}
        onPress={() => setConfirming(seen)}
      />
    );
  return (
    <Page bare title={t('charts.download.shortTitle')} tools={<LayersButton />}>
      <ChartFrame chart={chart} actions={action} chartShare="35%">
        {fault && <Notice tone="caution" text={writeFault(fault)} />}
        {!!plan?.tileCount && (
          <>
            <Text kind="strong">{writePlan(plan)}</Text>
            <Choice
              label={t('charts.download.depth')}
              options={DEPTHS}
              nameOf={String}
              value={depth}
              onChange={setDepth}
            />
            <Text kind="hint">
              {inLine(t(`charts.download.depths.z${depth}`), writeLayers(plan.sources))}
            </Text>
          </>
        )}
      </ChartFrame>
      {confirming && plan && (
        <DownloadSheet
          plan={plan}
          name={writePosition(confirming.camera).replace(/\.\d+/g, '')}
          onStarted={() => navigation.dispatch(StackActions.popTo('ChartAreas'))}
          onClose={() => setConfirming(undefined)}
        />
      )}
    </Page>
  );
}
