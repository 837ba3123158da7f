import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AddressSheet } from '../features/charts/AddressSheet';
import { ImportButton } from '../features/charts/ImportButton';
import { writeLayer } from '../features/charts/words';
import { t } from '../i18n';
import { hostOf } from '../lib/tiles/address';
import { LAYERS, type Layer } from '../lib/tiles/layers';
import { addressOf } from '../services/charts/library';
import { useLibrary } from '../store/charts';
import { Heading, RowCard } from '../ui/Card';
import { Page } from '../ui/Page';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export function ChartSourcesScreen() {
  const navigation = useNavigation();
  const addresses = useLibrary((library) => library.addresses);
  const [editing, setEditing] = useState<Layer>();

  function summaryOf(layer: Layer) {
    const address = addressOf(addresses, layer);
    if (!address) return t('charts.sources.noAddress');
    return addresses[layer]
      ? hostOf(address.url)
      : t('charts.sources.builtIn', { host: hostOf(address.url) });
  }

  return (
    <Page title={t('charts.sources.title')}>
      <Heading title={t('charts.sources.addresses')} />
      <Text ink="quiet">{t('charts.sources.aboutAddresses')}</Text>
      <RowCard>
        {LAYERS.map((layer) => (
          <Row
            key={layer}
            label={writeLayer(layer)}
            summary={summaryOf(layer)}
            onPress={() => setEditing(layer)}
          />
        )).reverse()}
      </RowCard>
      <Heading title={t('charts.sources.files')} />
      <Text ink="quiet">{t('charts.sources.aboutFiles')}</Text>
      <ImportButton onTried={() => navigation.dispatch(StackActions.popTo('ChartAreas'))} />
      <Heading title={t('charts.sources.overview')} />
      <Text ink="quiet">{t('charts.sources.aboutOverview')}</Text>
      {editing && (
        <AddressSheet layer={editing} typed={addresses[editing]} onClose={() => setEditing(undefined)} />
      )}
    </Page>
  );
}
