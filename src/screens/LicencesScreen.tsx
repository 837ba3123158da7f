import { useState } from 'react';
import { FlatList } from 'react-native';
import notices from '../../assets/licences.json';
import { t } from '../i18n';
import { Hairline } from '../ui/Card';
import { Page, pageColumn } from '../ui/Page';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export function LicencesScreen() {
  const [opened, open] = useState<(typeof notices.packages)[number]>();
  return (
    <Page bare title={t('settings.about.licences')}>
      <FlatList
        data={notices.packages}
        keyExtractor={({ name }) => name}
        contentContainerStyle={[pageColumn, { padding: 0, gap: 0 }]}
        ItemSeparatorComponent={Hairline}
        renderItem={({ item }) => <Row label={item.name} summary={item.licence} onPress={() => open(item)} />}
      />
      {opened && (
        <Sheet title={opened.name} onClose={() => open(undefined)}>
          <Text kind="hint">
            {notices.texts[opened.text] || t('settings.about.noLicenceText', { licence: opened.licence })}
          </Text>
        </Sheet>
      )}
    </Page>
  );
}
