import { View } from 'react-native';
import { t } from '../../../i18n';
import { writeLength } from '../../../i18n/write';
import { rodeReachM, swingRadiusM, type Tackle } from '../../../lib/anchor/ground';
import { useUnits } from '../../../store/settings';
import { NumberField } from '../../../ui/form/NumberField';
import { Notice } from '../../../ui/Notice';
import { Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import type { TackleForm } from './tackleForm';

export function TackleFields({ form, names }: { form: TackleForm; names: (keyof Tackle)[] }) {
  const unit = useUnits().length;
  return (
    <>
      <Inline align="flex-start">
        {names.map((name) => (
          <NumberField
            key={name}
            grow
            unit={unit}
            label={t(`anchor.field.${name}`)}
            {...(name === 'depthM' ? form.depthField : form.field(name))}
          />
        ))}
      </Inline>
      {form.tooShort && names.includes('rodeM') && <Notice tone="danger" text={t('anchor.setup.tooShort')} />}
    </>
  );
}

export function RadiusSum({ form: { tackle, tooShort } }: { form: TackleForm }) {
  const unit = useUnits().length;
  const write = (metres: number | null) => writeLength(metres, unit, 1);
  if (tooShort) return null;
  return (
    <View>
      <Inline>
        <Text kind="label" style={{ flex: 1 }}>
          {t('anchor.setup.radius')}
        </Text>
        <Text kind="readout" ink={tackle ? 'accent' : 'quiet'}>
          {write(tackle && swingRadiusM(tackle))}
        </Text>
      </Inline>
      <Text kind="hint">
        {tackle
          ? t('anchor.setup.sum', {
              reach: write(rodeReachM(tackle)),
              length: write(tackle.lengthM),
              margin: write(tackle.marginM),
            })
          : t('anchor.setup.radiusUnknown')}
      </Text>
    </View>
  );
}
