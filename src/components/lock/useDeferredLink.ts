import { addEventListener } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import { APP_URL } from '@/lib/appUrl';

/**
 * The router keeps the link that launched the app, but drops one that arrives before the navigator
 * has mounted. This opens the last such link once `isNavigatorMounted` is true.
 */
export function useDeferredLink(isNavigatorMounted: boolean): void {
  const deferredPath = useRef<string | null>(null);

  useEffect(() => {
    if (isNavigatorMounted) {
      if (deferredPath.current !== null) router.navigate(deferredPath.current);
      return undefined;
    }
    const subscription = addEventListener('url', ({ url }) => {
      if (url.startsWith(APP_URL)) deferredPath.current = url.replace(APP_URL, '/');
    });
    return () => subscription.remove();
  }, [isNavigatorMounted]);
}
