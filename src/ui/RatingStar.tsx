import Star from 'lucide-react-native/icons/star';

import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';

export const RATING_VALUES = [1, 2, 3, 4, 5];

export function RatingStar({ isFilled, size }: { isFilled: boolean; size: number }) {
  const { isDark } = useTheme();
  if (!isFilled) return <Icon icon={Star} color="fieldBorder" size={size} />;
  return <Icon icon={Star} color={isDark ? 'primary' : 'ink'} fill="primary" size={size} />;
}
