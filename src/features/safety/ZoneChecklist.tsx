import { useNavigation } from '@react-navigation/native';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { expiredAmong, tallyFor, zonesUpTo, type ListedItem } from '../../lib/safety/checklist';
import { ZONES, type Zone } from '../../lib/safety/standardGear';
import { changeSettings } from '../../services/settings';
import { Card } from '../../ui/Card';
import { Choice } from '../../ui/Choice';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { RowGroup } from '../../ui/RowGroup';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { GearRow } from './GearRow';

type Props = { items: ListedItem[]; zone: Zone; onOpen: (item: ListedItem) => void };

export function ZoneChecklist({ items, zone, onOpen }: Props) {
  const navigation = useNavigation();
  const today = useToday();
  const zones = zonesUpTo(zone);
  const tally = tallyFor(zone, items, today);
  const allReady = tally.ready === tally.required;
  const expiredElsewhere = expiredAmong(items, today).filter((item) => !zones.includes(item.zone)).length;
  return (
    <>
      <Choice
        hideLabel
        label={t('safety.zoneLabel')}
        options={ZONES}
        nameOf={(option) => t(`safety.zone.${option}`)}
        value={zone}
        onChange={(safetyZone) => changeSettings({ safetyZone })}
      />
      <Card>
        <Inline gap="md">
          <Icon name={allReady ? 'check-circle' : 'checklist'} ink={allReady ? 'good' : 'accent'} size={28} />
          <Stack gap="xs" grow>
            <Text kind="strong">{t('safety.tally', tally)}</Text>
            <Text kind="hint">{t(`safety.reach.${zone}`)}</Text>
          </Stack>
        </Inline>
      </Card>
      <Text kind="hint">
        {t('safety.howTo')} {t('safety.source')}
      </Text>
      {expiredElsewhere > 0 && (
        <Notice
          tone="danger"
          text={t('safety.elsewhere', { count: expiredElsewhere })}
          action={{ label: t('safety.seeOverdue'), onPress: () => navigation.navigate('Overdue') }}
        />
      )}
      {zones.map((group) => (
        <RowGroup key={group} title={t(`safety.zone.${group}`)}>
          {items
            .filter((item) => item.zone === group)
            .map((item) => (
              <GearRow key={item.id} item={item} zone={zone} today={today} onOpen={onOpen} />
            ))}
        </RowGroup>
      ))}
    </>
  );
}
