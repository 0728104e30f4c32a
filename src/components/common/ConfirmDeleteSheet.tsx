import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

import { useCloseRoute } from './navigation';
import { RouteSheet } from './RouteSheet';
import { useAction } from './useAction';

interface ConfirmDeleteSheetProps {
  recordName: string;
  title: string;
  message: string;
  confirmLabel: string;
  onDelete: () => Promise<void>;
}

/** For a deletion that has no Undo. */
export function ConfirmDeleteSheet(props: ConfirmDeleteSheetProps) {
  const { t } = useTranslation();
  const runAction = useAction();
  const closeRoute = useCloseRoute();
  return (
    <RouteSheet
      eyebrow={props.recordName}
      title={props.title}
      footer={
        <>
          <Button
            variant="danger"
            label={props.confirmLabel}
            onPress={() => void runAction(props.onDelete)}
          />
          <Button variant="secondary" label={t('batches.delete.keep')} onPress={closeRoute} />
        </>
      }
    >
      <Text color="textSecondary">{props.message}</Text>
    </RouteSheet>
  );
}
