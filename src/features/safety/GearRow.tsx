import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { inLine } from '../../i18n/inLine';
import { writeDate } from '../../i18n/writeDate';
import type { Day } from '../../lib/calendar/day';
import { expiryOf, type ListedItem } from '../../lib/safety/checklist';
import type { Zone } from '../../lib/safety/standardGear';
import { writeSafetyItem } from '../../services/db/safety';
import { SPACE } from '../../theme/sizes';
import { Icon } from '../../ui/Icon';
import { StatusRow, type Flag } from '../../ui/StatusRow';
import { Touchable } from '../../ui/Touchable';
import { gearNote } from './gearNote';

const TONES = { expired: 'danger', soon: 'caution', inDate: 'good' } as const;

function flagFor(item: ListedItem, today: Day): Flag | undefined {
  const { checked, quantity, least, expiresOn } = item;
  const expiry = expiryOf(item, today);
  const pressing = expiry === 'expired' || expiry === 'soon';
  if (!pressing && checked && quantity < least)
    return { tone: 'caution', label: t('safety.tooFew', { least }) };
  if (!expiresOn || expiry === 'undated') return;
  return { tone: TONES[expiry], label: t(`safety.expiry.${expiry}`, { day: writeDate(expiresOn) }) };
}

type Props = { item: ListedItem; zone: Zone; today: Day; onOpen: (item: ListedItem) => void };

export function GearRow({ item, zone, today, onOpen }: Props) {
  const { label, checked, quantity, required, custom } = item;
  const summary = inLine(
    t('safety.times', { quantity }),
    !required && !custom && t('safety.optional'),
    gearNote(item, zone),
  );
  return (
    <StatusRow
      label={label}
      summary={summary}
      flag={flagFor(item, today)}
      onPress={() => onOpen(item)}
      start={
        <Touchable
          role="checkbox"
          aria-label={t('safety.aboard', { label })}
          aria-checked={checked}
          onPress={() => writeSafetyItem({ ...item, checked: !checked })}
          style={styles.tick}
        >
          <Icon
            name={checked ? 'check-box' : 'check-box-outline-blank'}
            ink={checked ? 'accent' : 'outline'}
            size={28}
          />
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({ tick: { justifyContent: 'center', paddingHorizontal: SPACE.md } });
