import { useMemo } from 'react';
import * as z from 'zod/mini';
import { t } from '../../i18n';
import { writePosition } from '../../lib/geo/notation';
import { LAYERS } from '../../lib/tiles/layers';
import { placeOf } from '../../lib/tiles/mbtiles';
import { middleOf } from '../../lib/tiles/placedTiles';
import type { ImportChoices } from '../../services/charts/importChart';
import type { Mbtiles } from '../../services/charts/mbtilesFile';
import { RowCard } from '../../ui/Card';
import { Choice } from '../../ui/Choice';
import { FormSheet } from '../../ui/form/FormSheet';
import { requiredText } from '../../ui/form/rules';
import { TextField } from '../../ui/form/TextField';
import { SwitchRow } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TilePreview } from './TilePreview';
import { writeBytes, writeLayer, writeTiles } from './words';

const choicesSchema = z.object({ name: requiredText(), layer: z.enum(LAYERS), rowsFromNorth: z.boolean() });

function FilePreview({ file, layer, rowsFromNorth }: Omit<ImportChoices, 'name'> & { file: Mbtiles }) {
  const tiles = useMemo(
    () => file.samples.map((sample) => ({ ...placeOf(sample, rowsFromNorth), uri: sample.uri })),
    [file, rowsFromNorth],
  );
  return (
    <Stack gap="xs">
      <TilePreview layer={layer} tiles={tiles} />
      <Text kind="hint">
        {t('charts.import.summary', {
          tiles: writeTiles(file.tileCount),
          size: writeBytes(file.neededBytes),
          position: writePosition(middleOf(tiles)),
        })}
      </Text>
    </Stack>
  );
}

type Props = { file: Mbtiles; onImport: (choices: ImportChoices) => unknown; onClose: () => void };

export function ImportSheet({ file, onImport, onClose }: Props) {
  return (
    <FormSheet
      title={t('charts.import.title')}
      schema={choicesSchema}
      initial={{ name: file.name, layer: 'seamarks', rowsFromNorth: false }}
      saveLabel={t('charts.import.start')}
      onSave={onImport}
      onClose={onClose}
    >
      {(form) => (
        <>
          <FilePreview file={file} {...form.values} />
          <Choice
            {...form.field('layer')}
            label={t('charts.import.layer')}
            options={[...LAYERS].reverse()}
            nameOf={writeLayer}
          />
          <RowCard>
            <SwitchRow
              {...form.field('rowsFromNorth')}
              label={t('charts.import.flip')}
              summary={t('charts.import.flipHint')}
            />
          </RowCard>
          <TextField {...form.field('name')} label={t('charts.name')} />
        </>
      )}
    </FormSheet>
  );
}
