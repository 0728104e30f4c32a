import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useIsLocked } from '@/state/lock/useIsLocked';
import { Sheet, type SheetProps } from '@/ui/Sheet';

import { useCloseRoute } from './navigation';

export type RouteSheetProps = Omit<
  SheetProps,
  'closeLabel' | 'onClose' | 'isActive' | 'discardPrompt'
> & { hasUnsavedChanges?: boolean };

/** The sheet of a route under app/(sheets). */
export function RouteSheet({ hasUnsavedChanges = false, ...sheetProps }: RouteSheetProps) {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  return (
    <Sheet
      {...sheetProps}
      closeLabel={t('common.close')}
      onClose={closeRoute}
      isActive={isFocused && !isLocked}
      discardPrompt={hasUnsavedChanges ? t('common.discard', { returnObjects: true }) : undefined}
    />
  );
}
