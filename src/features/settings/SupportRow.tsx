import { version } from '../../../package.json';
import { t } from '../../i18n';
import { draftMail } from '../../services/device/mail';
import { useBoat } from '../../store/boat';
import { Row } from '../../ui/Row';
import { toast } from '../../ui/toast';

export function SupportRow({ address }: { address: string }) {
  const boat = useBoat();
  async function write() {
    const details = [
      ['name', boat?.ownerName],
      ['email', boat?.ownerEmail],
      ['boat', boat?.name],
    ] as const;
    const signature = details.flatMap(([detail, value]) =>
      value ? t(`settings.support.${detail}`, { value }) : [],
    );
    const subject = t('settings.support.subject', { app: t('common.appName'), version });
    if (!(await draftMail(address, subject, ['', '', ...signature])))
      toast(t('settings.support.noMailApp', { address }), { tone: 'danger' });
  }
  return <Row icon="mail-outline" label={t('settings.support.title')} summary={address} onPress={write} />;
}
