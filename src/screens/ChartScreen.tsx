import { useNavigation } from '@react-navigation/native';
import { LayersButton } from '../features/charts/LayersButton';
import { OwnChart } from '../features/charts/OwnChart';
import { Instruments } from '../features/location/Instruments';
import { RecordButton } from '../features/tracks/RecordButton';
import { RecordingNotices } from '../features/tracks/RecordingNotices';
import { t } from '../i18n';
import { Button, IconButton } from '../ui/Button';
import { ChartFrame } from '../ui/ChartFrame';
import { Page } from '../ui/Page';
import { Inline } from '../ui/Stack';

export function ChartScreen() {
  const { navigate } = useNavigation();
  const tools = (
    <>
      <LayersButton />
      <IconButton
        icon="download"
        label={t('charts.download.title')}
        onPress={() => navigate('ChartDownload')}
      />
    </>
  );
  const actions = (
    <Inline>
      <RecordButton />
      <Button look="outlined" icon="route" label={t('tracks.title')} onPress={() => navigate('Tracks')} />
    </Inline>
  );
  return (
    <Page bare title={t('common.tabs.Chart')} tools={tools}>
      <ChartFrame chart={<OwnChart />} actions={actions}>
        <RecordingNotices />
        <Instruments />
      </ChartFrame>
    </Page>
  );
}
