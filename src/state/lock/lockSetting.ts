import { t } from '@/i18n';

import type { AppContext } from '../appContext';
import { updateSettings } from '../settings';

export type LockRefusal = 'biometricMissing' | 'notAuthenticated';

/** Changes `appLockEnabled` after a successful prompt. Returns the reason when it is refused. */
export async function setAppLockEnabled(
  app: AppContext,
  appLockEnabled: boolean,
): Promise<LockRefusal | null> {
  const { authentication } = app.services;
  if (appLockEnabled && !(await authentication.hasBiometric())) return 'biometricMissing';

  // Without a credential no prompt can succeed, and the lock could never be turned off.
  if (await authentication.hasCredential()) {
    const promptMessage = t(`lock.prompts.${appLockEnabled ? 'enable' : 'disable'}`);
    if (!(await authentication.authenticate(promptMessage))) return 'notAuthenticated';
  }
  await updateSettings(app, { appLockEnabled });
  return null;
}
