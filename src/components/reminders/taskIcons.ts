import Bell from 'lucide-react-native/icons/bell';
import Brush from 'lucide-react-native/icons/brush';
import Droplets from 'lucide-react-native/icons/droplets';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scale from 'lucide-react-native/icons/scale';

import type { Task } from '@/lib/model';
import type { IconComponent } from '@/ui/Icon';

export const TASK_ICONS: Record<Task, IconComponent> = {
  turn: RefreshCw,
  wash_rind: Brush,
  weigh: Scale,
  check_humidity: Droplets,
  custom: Bell,
};
