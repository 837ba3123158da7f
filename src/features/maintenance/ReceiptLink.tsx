import { useState } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { t } from '../../i18n';
import { PDF_MIME, type Receipt } from '../../lib/maintenance/receipt';
import { addressOf, openReceipt, shareReceipt } from '../../services/maintenance/receipts';
import { usePalette, useThemeName } from '../../theme/theme';
import { Button, IconButton } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Inline } from '../../ui/Stack';
import { Touchable } from '../../ui/Touchable';
import { ReceiptName } from './ReceiptName';

/** At night the photo is multiplied by red, which takes out its green and blue. */
function Photo({ uri, name }: { uri: string; name: string }) {
  const night = useThemeName() === 'night';
  const { text, page } = usePalette();
  const height = useWindowDimensions().height / 2;
  return (
    <View style={night && [styles.isolated, { backgroundColor: text }]}>
      <View style={[{ backgroundColor: page }, night && styles.multiplied]}>
        <Image aria-label={name} source={{ uri }} resizeMode="contain" style={{ height }} />
      </View>
    </View>
  );
}

/** A stored receipt, to open or share. */
export function ReceiptLink({ receipt }: { receipt: Receipt }) {
  const { name, mime } = receipt;
  const [photoUri, showPhoto] = useState<string>();
  const open = async () => (mime === PDF_MIME ? openReceipt(receipt) : showPhoto(await addressOf(receipt)));
  return (
    <Inline>
      <Touchable aria-label={t('maintenance.receipt.open', { name })} onPress={open} style={styles.link}>
        <ReceiptName {...receipt} />
      </Touchable>
      <IconButton
        icon="share"
        label={t('maintenance.receipt.share', { name })}
        onPress={() => shareReceipt(receipt)}
      />
      {!!photoUri && (
        <Sheet
          title={t('maintenance.receipt.photo')}
          onClose={() => showPhoto(undefined)}
          footer={
            <Button
              look="outlined"
              icon="open-in-new"
              label={t('maintenance.receipt.enlarge')}
              onPress={() => openReceipt(receipt)}
            />
          }
        >
          <Photo uri={photoUri} name={name} />
        </Sheet>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, flexDirection: 'row' },
  isolated: { isolation: 'isolate' },
  multiplied: { mixBlendMode: 'multiply' },
});
