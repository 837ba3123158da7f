import without from 'lodash/without';
import { t } from '../../i18n';
import {
  judgeReceipt,
  PDF_MIME,
  RECEIPT_LIMIT_MB,
  RECEIPTS_PER_RECORD,
  type Receipt,
} from '../../lib/maintenance/receipt';
import { picker, type Picked } from '../../services/device/picker';
import { Button, IconButton } from '../../ui/Button';
import type { IconName } from '../../ui/Icon';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { toast } from '../../ui/toast';
import { ReceiptName } from './ReceiptName';

type Props = { value: Receipt[]; onChange: (receipts: Receipt[]) => void };

export function ReceiptsField({ value, onChange }: Props) {
  function attach(picked: Picked | null) {
    if (!picked) return;
    const { name, uri } = picked;
    const { mime, fault } = judgeReceipt(picked);
    if (fault)
      toast(t(`maintenance.receipt.${fault}`, { name, megabytes: RECEIPT_LIMIT_MB }), { tone: 'danger' });
    else onChange([...value, { uri, mime, name }]);
  }
  const source = (name: 'camera' | 'library' | 'pdf', icon: IconName, pick: () => Promise<Picked | null>) => (
    <Button
      grow
      look="outlined"
      icon={icon}
      label={t(`maintenance.receipt.${name}`)}
      disabled={value.length >= RECEIPTS_PER_RECORD}
      onPress={async () => attach(await pick())}
    />
  );
  return (
    <Stack gap="sm">
      <Text kind="chip" ink="quiet">
        {t('maintenance.receipt.heading')}
      </Text>
      {value.map((receipt) => (
        <Inline key={receipt.uri}>
          <ReceiptName {...receipt} />
          <IconButton
            icon="close"
            label={t('maintenance.receipt.detach', { name: receipt.name })}
            onPress={() => onChange(without(value, receipt))}
          />
        </Inline>
      ))}
      <Inline wrap>
        {picker.hasCamera && source('camera', 'photo-camera', () => picker.photo('camera'))}
        {source('library', 'image', () => picker.photo('library'))}
        {source('pdf', 'picture-as-pdf', () => picker.document([PDF_MIME]))}
      </Inline>
      <Text kind="hint">
        {t('maintenance.receipt.limits', { megabytes: RECEIPT_LIMIT_MB, most: RECEIPTS_PER_RECORD })}
      </Text>
    </Stack>
  );
}
