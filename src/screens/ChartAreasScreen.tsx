import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import { AreaCard } from '../features/charts/AreaCard';
import { ImportButton } from '../features/charts/ImportButton';
import { writeBytes, writeFault } from '../features/charts/words';
import { t } from '../i18n';
import { reportFailure } from '../services/charts/library';
import { useLibrary } from '../store/charts';
import { Button } from '../ui/Button';
import { NothingYet } from '../ui/NothingYet';
import { Notice } from '../ui/Notice';
import { Page } from '../ui/Page';
import { Text } from '../ui/Text';

export function ChartAreasScreen() {
  const { navigate } = useNavigation();
  const { loaded, areas, failure } = useLibrary();
  const footer = (
    <>
      <Button icon="download" label={t('charts.download.title')} onPress={() => navigate('ChartDownload')} />
      <ImportButton />
    </>
  );
  return (
    <Page title={t('charts.areas.title')} footer={footer}>
      {failure && (
        <Notice
          tone="danger"
          title={failure.name && t('charts.areas.failed', { name: failure.name })}
          text={writeFault(failure.fault)}
          action={{ label: t('common.understood'), onPress: () => reportFailure(null) }}
        />
      )}
      {loaded && !failure && !areas.length && (
        <NothingYet icon="map" title={t('charts.areas.none.title')} text={t('charts.areas.none.text')} />
      )}
      {areas.map((area) => (
        <AreaCard key={area.id} area={area} />
      ))}
      {areas.length > 1 && (
        <Text kind="hint" centred>
          {t('charts.areas.total', { size: writeBytes(sumBy(areas, 'bytes')) })}
        </Text>
      )}
    </Page>
  );
}
