import { useTranslation } from 'react-i18next';

import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

import type { SaveState } from './useSaveForm';

export function SaveButton({ label, state }: { label: string; state: SaveState }) {
  const { t } = useTranslation();
  return (
    <>
      {state.saveError ? <Banner tone="error" message={state.saveError} /> : null}
      {state.hasFieldErrors && (
        <Text variant="captionStrong" color="error" align="center">
          {t('common.errors.checkFields')}
        </Text>
      )}
      <Button label={label} isBusy={state.isSaving} onPress={state.submit} />
    </>
  );
}
