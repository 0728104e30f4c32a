import { router, useNavigation } from 'expo-router';

import type { PaidFeature } from '@/lib/plan';

type BatchPage =
  | 'edit'
  | 'menu'
  | 'stage'
  | 'delete'
  | 'reading'
  | 'reminder'
  | 'adjustment'
  | 'note'
  | 'tasting'
  | 'compare'
  | 'record';

export function getBatchPath(
  batchId: string,
  page?: BatchPage,
  parameters: Record<string, string> = {},
): string {
  const query = new URLSearchParams(parameters).toString();
  return `/batches/${batchId}${page ? `/${page}` : ''}${query && `?${query}`}`;
}

/** After a purchase the paywall opens `nextPath`, or returns to the screen below it. */
export function openPaywall(feature: PaidFeature, nextPath?: string): void {
  router.navigate({ pathname: '/paywall', params: { feature, next: nextPath } });
}

/** Returns a function that closes the calling route, and does nothing once it has closed. */
export function useCloseRoute(): () => void {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  };
}
