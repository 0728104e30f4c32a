import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';

interface ErrorStateProps {
  title: string;
  message: string;
  retryLabel: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, retryLabel, onRetry }: ErrorStateProps) {
  useAnnouncement(title);
  return (
    <EmptyState
      title={title}
      message={message}
      illustration={<Icon icon={CircleAlert} color="textSecondary" size={40} />}
    >
      <Button label={retryLabel} icon={RotateCw} onPress={onRetry} />
    </EmptyState>
  );
}
