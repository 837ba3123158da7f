import { t } from '../i18n';
import { confirm } from './confirm';

export const confirmDelete = (title: string, text: string) =>
  confirm({ title, text, yes: t('common.delete'), destructive: true });
