import { useMemo, type PropsWithChildren } from 'react';
import { t } from '../../i18n';
import { Chart, type ChartProps } from '../../map/Chart';
import { useUnits } from '../../store/settings';
import { SPACE } from '../../theme/sizes';
import { Bulkhead } from '../../ui/Bulkhead';
import { Notice } from '../../ui/Notice';
import { Stack } from '../../ui/Stack';
import { useChartBase } from './useChartBase';
import { useGoogleChart } from './useGoogleChart';

type Props = PropsWithChildren<ChartProps>;

function LayeredChart({ scene, ...rest }: Props) {
  const base = useChartBase();
  const tiles = useMemo(() => [...(base.tiles ?? []), ...(scene.tiles ?? [])], [base.tiles, scene.tiles]);
  const google = useGoogleChart(rest.still);
  return <Chart {...rest} google={google} scene={{ ...base, ...scene, tiles }} unit={useUnits().length} />;
}

/**
 * The chart that every screen uses: its scene over the skipper's own layers. It fills its parent, and its children,
 * such as status chips, stack at the top left. They outlive a crash of the chart.
 */
export function SeaChart(props: Props) {
  return (
    <Bulkhead
      fallback={(retry) => (
        <Stack style={{ flex: 1, padding: SPACE.sm }}>
          {props.children}
          <Notice
            tone="caution"
            text={t('map.crashed')}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        </Stack>
      )}
    >
      <LayeredChart {...props} />
    </Bulkhead>
  );
}
