import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { t } from '../../i18n';
import { LAYERS, type Layer } from '../../lib/tiles/layers';
import { changeSettings } from '../../services/settings';
import { useLayerSources } from '../../store/charts';
import { useSettings } from '../../store/settings';
import { IconButton } from '../../ui/Button';
import { RowCard } from '../../ui/Card';
import { Row, SwitchRow } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { writeLayer } from './words';

function LayerSwitch({ layer }: { layer: Layer }) {
  const layers = useSettings((settings) => settings.layers);
  const source = useLayerSources((sources) => sources[layer]);
  return (
    <SwitchRow
      label={writeLayer(layer)}
      summary={source ? source.credit : t(`charts.howToAdd.${layer}`)}
      value={layers[layer]}
      onChange={(on) => changeSettings({ layers: { ...layers, [layer]: on } })}
    />
  );
}

export function LayersButton() {
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  const leaveFor = (route: 'ChartSources' | 'ChartAreas') => () => {
    setOpen(false);
    navigation.navigate(route);
  };
  return (
    <>
      <IconButton icon="layers" label={t('charts.layers')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('charts.layers')} onClose={() => setOpen(false)}>
          <RowCard>{LAYERS.map((layer) => <LayerSwitch key={layer} layer={layer} />).reverse()}</RowCard>
          <RowCard>
            <Row icon="link" label={t('charts.sources.title')} onPress={leaveFor('ChartSources')} />
            <Row icon="download" label={t('charts.areas.title')} onPress={leaveFor('ChartAreas')} />
          </RowCard>
        </Sheet>
      )}
    </>
  );
}
