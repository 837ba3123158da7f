import { useNavigation } from '@react-navigation/native';
import { version } from '../../package.json';
import { SupportRow } from '../features/settings/SupportRow';
import { t } from '../i18n';
import { Card, Heading, RowCard } from '../ui/Card';
import { Page } from '../ui/Page';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';

const CREDITS = ['tides', 'coast', 'depths', 'safety', 'type'] as const;

export function AboutScreen() {
  const navigation = useNavigation();
  const supportAddress = process.env.EXPO_PUBLIC_SUPPORT_EMAIL?.trim();
  return (
    <Page title={t('settings.about.title')}>
      <Card>
        <Text kind="section">{t('common.appName')}</Text>
        <Text kind="hint">{t('settings.about.version', { version })}</Text>
        <Text>{t('common.disclaimer')}</Text>
      </Card>
      <RowCard>
        {!!supportAddress && <SupportRow address={supportAddress} />}
        <Row
          icon="description"
          label={t('settings.about.licences')}
          summary={t('settings.about.licencesSummary')}
          onPress={() => navigation.navigate('Licences')}
        />
      </RowCard>
      <Heading title={t('settings.about.stored')} />
      <Card>
        <Text>{t('settings.about.storedText')}</Text>
        <Text>{t('settings.about.sentText')}</Text>
        <Text>{t('settings.about.backupText')}</Text>
      </Card>
      <RowGroup title={t('settings.about.credits')}>
        {CREDITS.map((credit) => (
          <Row
            key={credit}
            label={t(`settings.about.credit.${credit}.name`)}
            summary={t(`settings.about.credit.${credit}.text`)}
          />
        ))}
      </RowGroup>
    </Page>
  );
}
