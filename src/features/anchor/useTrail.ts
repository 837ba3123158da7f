import { useEffect } from 'react';
import { t } from '../../i18n';
import { writeCause } from '../../i18n/write';
import { followTrail } from '../../services/anchor/trail';
import { useTrailState } from '../../store/anchor';
import { toast } from '../../ui/toast';

export function useTrail() {
  useEffect(() => {
    followTrail().catch((error: unknown) =>
      toast(t('common.cannotRead', { cause: writeCause(error) }), { tone: 'danger' }),
    );
  }, []);
  return useTrailState();
}
