import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWayTo } from '../features/home/modules';
import { ThemeSheet, UnitsSheet } from '../features/settings/DisplaySheets';
import { StormSheet } from '../features/settings/StormSheet';
import { t } from '../i18n';
import { inLine } from '../i18n/inLine';
import { writePressure } from '../i18n/write';
import { changeSettings } from '../services/settings';
import { useSettings } from '../store/settings';
import { RowCard } from '../ui/Card';
import { Page } from '../ui/Page';
import { Row, SwitchRow } from '../ui/Row';

export function SettingsScreen() {
  const navigation = useNavigation();
  const wayTo = useWayTo();
  const { nightMode, dayTheme, units, alarmSound, timerSound, stormDropHpa } = useSettings();
  const [sheet, open] = useState<'theme' | 'units' | 'storm'>();
  const close = () => open(undefined);
  const unitsInUse = ([units.length, units.pressure, 'kn'] as const).map((unit) => t(`common.unit.${unit}`));
  const sounds = { anchor: t(`alarms.sound.${alarmSound}`), timer: t(`alarms.sound.${timerSound}`) };
  return (
    <Page title={t('home.module.Settings.name')}>
      <RowCard>
        <SwitchRow
          icon="dark-mode"
          label={t('settings.night.title')}
          summary={t('settings.night.about')}
          value={nightMode}
          onChange={(on) => changeSettings({ nightMode: on })}
        />
        <Row
          icon="contrast"
          label={t('settings.theme.title')}
          summary={t(`settings.theme.${dayTheme}`)}
          onPress={() => open('theme')}
        />
        <Row
          icon="straighten"
          label={t('settings.units.title')}
          summary={inLine(...unitsInUse)}
          onPress={() => open('units')}
        />
        <Row
          icon="notifications-active"
          label={t('settings.alarms.title')}
          summary={t('settings.alarms.summary', sounds)}
          onPress={() => navigation.navigate('AlarmSounds')}
        />
        <Row
          icon="thunderstorm"
          label={t('settings.storm.title')}
          summary={t('settings.storm.summary', { drop: writePressure(stormDropHpa, units.pressure) })}
          onPress={() => open('storm')}
        />
        <Row {...wayTo('ChartAreas')} />
        <Row {...wayTo('ChartSources')} />
        <Row {...wayTo('BoatProfile')} />
        <Row
          icon="info-outline"
          label={t('settings.about.title')}
          summary={t('settings.about.summary')}
          onPress={() => navigation.navigate('About')}
        />
      </RowCard>
      {sheet === 'theme' && <ThemeSheet onClose={close} />}
      {sheet === 'units' && <UnitsSheet onClose={close} />}
      {sheet === 'storm' && <StormSheet onClose={close} />}
    </Page>
  );
}
