import { t } from '../i18n';
import { writeCause } from '../i18n/write';
import { toast } from './toast';

export const showFailure = (error: unknown) =>
  toast(t('common.failed', { cause: writeCause(error) }), { tone: 'danger' });

/** For something that the skipper did with no button, such as a drag: a failure is shown, as a tap's is. */
export const attempt = (action: () => Promise<unknown>) => action().catch(showFailure);
