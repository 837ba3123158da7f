import uniq from 'lodash/uniq';
import * as z from 'zod/mini';
import { t } from '../../i18n';
import { hostOf } from '../../lib/tiles/address';
import type { AreaPlan } from '../../lib/tiles/area';
import { faultOf } from '../../lib/tiles/fault';
import { downloadArea } from '../../services/charts/download';
import { FormSheet } from '../../ui/form/FormSheet';
import { requiredText } from '../../ui/form/rules';
import { TextField } from '../../ui/form/TextField';
import { Text } from '../../ui/Text';
import { writeFault, writePlan } from './words';

const nameSchema = z.object({ name: requiredText() });

type Props = { plan: AreaPlan; name: string; onStarted: () => void; onClose: () => void };

/** Names the area, and has the skipper confirm that its servers allow downloads. */
export function DownloadSheet({ plan, name, onStarted, onClose }: Props) {
  const hosts = uniq(plan.sources.map(({ url }) => hostOf(url).replace('{s}.', ''))).join(', ');
  const start = (typed: { name: string }) =>
    downloadArea(typed.name, plan).then(onStarted, (error: unknown) => {
      throw new Error(writeFault(faultOf(error)));
    });
  return (
    <FormSheet
      title={t('charts.download.title')}
      schema={nameSchema}
      initial={{ name }}
      saveLabel={t('charts.download.permitted')}
      onSave={start}
      onClose={onClose}
    >
      {(form) => (
        <>
          <TextField {...form.field('name')} label={t('charts.name')} selectTextOnFocus />
          <Text kind="strong">{writePlan(plan)}</Text>
          <Text>{t('charts.download.permission', { hosts })}</Text>
        </>
      )}
    </FormSheet>
  );
}
