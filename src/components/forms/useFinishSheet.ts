import { showToast, type ToastRequest } from '@/state/toast';
import { useApp } from '@/state/useApp';

import { useCloseRoute } from '../common/navigation';

/** Returns the last step of a sheet's write: confirm it with a toast and close the sheet. */
export function useFinishSheet(): (toast: ToastRequest) => void {
  const app = useApp();
  const closeRoute = useCloseRoute();
  return (toast) => {
    showToast(app, toast);
    closeRoute();
  };
}
