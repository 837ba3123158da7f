import { useState } from 'react';
import * as z from 'zod/mini';
import { t } from '../../i18n';
import { ADDRESS_CHARS, addressFault, tidyAddress } from '../../lib/tiles/address';
import type { Layer, TileAddress } from '../../lib/tiles/layers';
import { setAddress } from '../../services/charts/library';
import { previewAddress, type Preview } from '../../services/charts/preview';
import { useOwnPosition } from '../../store/position';
import { DeleteButton } from '../../ui/DeleteButton';
import { FormSheet } from '../../ui/form/FormSheet';
import { optionalText, requiredText, ruleFrom } from '../../ui/form/rules';
import { TextField } from '../../ui/form/TextField';
import { Notice } from '../../ui/Notice';
import { cameraOr } from './chartView';
import { TilePreview } from './TilePreview';
import { writeFault, writeLayer } from './words';

function wordsAgainst(typed: string) {
  const fault = addressFault(tidyAddress(typed));
  return fault && t(`charts.address.fault.${fault.kind}`, fault);
}

const addressSchema = z.object({
  url: z.pipe(z.pipe(requiredText(ADDRESS_CHARS), ruleFrom(wordsAgainst)), z.transform(tidyAddress)),
  credit: optionalText(),
});

function PreviewResult({ layer, preview }: { layer: Layer; preview: Preview }) {
  if (preview.fault) return <Notice tone="danger" text={writeFault(preview.fault)} />;
  if (!preview.tiles.length) return <Notice tone="caution" text={t('charts.address.empty')} />;
  return <TilePreview layer={layer} tiles={preview.tiles} />;
}

type Props = { layer: Layer; typed: TileAddress | undefined; onClose: () => void };

/** Its one button previews the address as it stands, and only then saves it. */
export function AddressSheet({ layer, typed, onClose }: Props) {
  const [tried, setTried] = useState<{ url: string; preview?: Preview }>();
  const passed = tried?.preview && !tried.preview.fault;

  async function previewOrSave(address: TileAddress) {
    const { url } = address;
    if (passed && tried.url === url) return setAddress(layer, address);
    setTried({ url });
    const preview = await previewAddress(url, cameraOr(useOwnPosition.getState().latestUsable));
    setTried((latest) => (latest?.url === url ? { url, preview } : latest));
    return false;
  }

  return (
    <FormSheet
      title={t('charts.address.title', { layer: writeLayer(layer) })}
      schema={addressSchema}
      initial={typed ?? { url: '', credit: '' }}
      saveLabel={
        passed ? t('common.save') : tried && !tried.preview ? t('charts.address.asking') : t('charts.preview')
      }
      onSave={previewOrSave}
      onClose={onClose}
    >
      {(form) => (
        <>
          {tried?.preview && <PreviewResult layer={layer} preview={tried.preview} />}
          <TextField
            {...form.field('url')}
            onChange={(url) => {
              form.set('url', url);
              setTried(undefined);
            }}
            label={t('charts.address.url')}
            hint={t('charts.address.urlHint')}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <TextField
            {...form.field('credit')}
            label={t('charts.address.credit')}
            hint={t('charts.address.creditHint')}
          />
          {typed && (
            <DeleteButton
              label={t('charts.address.delete')}
              question={t('charts.address.deleteQuestion')}
              text={t('charts.address.deleteText')}
              onDelete={() => setAddress(layer, undefined).then(onClose)}
            />
          )}
        </>
      )}
    </FormSheet>
  );
}
