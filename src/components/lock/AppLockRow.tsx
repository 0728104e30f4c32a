import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type LockRefusal, setAppLockEnabled } from '@/state/lock/lockSetting';
import { useSetting } from '@/state/settings';
import { showToast } from '@/state/toast';
import { useApp } from '@/state/useApp';
import { spacing } from '@/theme';
import { Banner } from '@/ui/Banner';
import { SwitchRow } from '@/ui/SwitchRow';

import { useAction } from '../common/useAction';

export function AppLockRow() {
  const { t } = useTranslation();
  const app = useApp();
  const runAction = useAction();
  const isLockEnabled = useSetting('appLockEnabled');
  const [refusal, setRefusal] = useState<LockRefusal | null>(null);

  async function changeLock(isEnabled: boolean) {
    setRefusal(null);
    const nextRefusal = await setAppLockEnabled(app, isEnabled);
    if (nextRefusal) setRefusal(nextRefusal);
    else showToast(app, { message: t(`lock.setting.${isEnabled ? 'enabled' : 'disabled'}`) });
  }

  return (
    <>
      <SwitchRow
        icon={Lock}
        title={t('lock.setting.title')}
        subtitle={t('lock.setting.hint')}
        value={isLockEnabled}
        onChange={(isEnabled) => void runAction(() => changeLock(isEnabled))}
      />
      {refusal && (
        <View style={styles.refusal}>
          <Banner icon={Info} message={t(`lock.setting.refusals.${refusal}`)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  refusal: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
