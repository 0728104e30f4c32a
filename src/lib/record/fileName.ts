import { t } from '@/i18n';

import { toLocalDate } from '../dates';

/** At up to 4 bytes a character, the file name stays below the limit of 255 bytes. */
const MAX_NAME_CHARACTER_COUNT = 50;
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

/** "Coppa-batch-record-2027-01-11.pdf". Letters and digits are valid on every file system. */
export function getRecordFileName(batchName: string, now: Date): string {
  const name = [...batchName].slice(0, MAX_NAME_CHARACTER_COUNT).join('');
  const words = t('pdf.fileName', { name, date: toLocalDate(now) }).match(WORD) ?? [];
  return `${words.join('-')}.pdf`;
}
