import { t } from '@/i18n';
import { RecordNotFoundError, ValidationError } from '@/lib/errors';

export function getWriteErrorMessage(error: unknown): string {
  if (error instanceof ValidationError) return Object.values(error.fieldErrors).join('\n');
  if (error instanceof RecordNotFoundError) return t('common.errors.recordDeleted');
  return t('common.errors.saveFailed');
}
