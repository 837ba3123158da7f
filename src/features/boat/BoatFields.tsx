import { t } from '../../i18n';
import { bareMmsi, isMmsi, isShipsMmsi } from '../../lib/boat/mmsi';
import { useUnits } from '../../store/settings';
import { Card, Heading } from '../../ui/Card';
import { NumberField } from '../../ui/form/NumberField';
import { TextField } from '../../ui/form/TextField';
import { Notice } from '../../ui/Notice';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { useBoatForm } from './useBoatForm';

export function BoatFields({ field, values }: ReturnType<typeof useBoatForm>) {
  const unit = useUnits().length;
  const mmsi = bareMmsi(values.mmsi);
  return (
    <>
      <Card>
        <TextField label={t('boat.name')} autoCapitalize="words" autoCorrect={false} {...field('name')} />
        <Inline align="flex-start">
          <NumberField grow label={t('boat.length')} unit={unit} {...field('lengthM')} />
          <NumberField grow label={t('boat.bowHeight')} unit={unit} {...field('bowHeightM')} />
        </Inline>
        <Text kind="hint">{t('boat.sizesHint')}</Text>
        <NumberField whole label={t('boat.personsAboard')} {...field('personsAboard')} />
        <NumberField
          label={t('boat.draught')}
          hint={t('boat.draughtHint')}
          unit={unit}
          {...field('draughtM')}
        />
      </Card>
      <Heading title={t('boat.mayday')} />
      <Card>
        <TextField
          label={t('boat.callSign')}
          hint={t('boat.optional')}
          autoCapitalize="characters"
          autoCorrect={false}
          {...field('callSign')}
        />
        <TextField
          label={t('boat.mmsi')}
          hint={t('boat.mmsiHint')}
          inputMode="numeric"
          returnKeyType="done"
          {...field('mmsi')}
        />
        {isMmsi(mmsi) && !isShipsMmsi(mmsi) && <Notice tone="caution" text={t('boat.mmsiOdd')} />}
      </Card>
      <Heading title={t('boat.owner')} />
      <Card>
        <TextField
          label={t('boat.ownerName')}
          autoCapitalize="words"
          autoComplete="name"
          {...field('ownerName')}
        />
        <TextField
          label={t('boat.ownerEmail')}
          hint={t('boat.ownerHint')}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          {...field('ownerEmail')}
        />
      </Card>
    </>
  );
}
