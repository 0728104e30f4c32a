import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/Button';

interface ShowMoreButtonProps {
  /** Tells a screen reader which list grows. */
  listTitle: string;
  hiddenCount: number;
  onPress: () => void;
}

export function ShowMoreButton({ listTitle, hiddenCount, onPress }: ShowMoreButtonProps) {
  const { t } = useTranslation();
  const label = t('today.showMore', { hiddenCount });
  return (
    <Button
      variant="link"
      trailingIcon={ChevronDown}
      label={label}
      accessibilityLabel={`${label}: ${listTitle}`}
      onPress={onPress}
    />
  );
}
