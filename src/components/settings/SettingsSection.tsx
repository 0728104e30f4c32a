import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionHeader } from '@/ui/SectionHeader';

export function SettingsSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View>
      <SectionHeader title={title} />
      {children}
    </View>
  );
}
