import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaidFeature } from '@/lib/plan';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

import { openPaywall } from '../common/navigation';

interface UpgradeCardProps {
  feature: PaidFeature;
  title: string;
  message: string;
  illustration?: ReactNode;
}

/** Tells a free user what a paid feature does, and leads to the paywall. */
export function UpgradeCard({ feature, ...emptyStateProps }: UpgradeCardProps) {
  const { t } = useTranslation();
  return (
    <EmptyState {...emptyStateProps} tone="paid">
      <Button variant="paper" label={t('common.upgrade')} onPress={() => openPaywall(feature)} />
    </EmptyState>
  );
}
