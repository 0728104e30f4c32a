import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing } from '@/theme';

import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface BannerProps {
  message: string;
  icon?: IconComponent;
  tone?: 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, icon, tone = 'info', action }: BannerProps) {
  const { colors } = useTheme();
  const isError = tone === 'error';
  useAnnouncement(message);

  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: isError ? colors.errorSurface : colors.accentSurface },
      ]}
    >
      {icon && <Icon icon={icon} color={isError ? 'error' : 'accent'} />}
      <View style={styles.content}>
        <Text role={isError ? 'alert' : 'status'} variant="detail">
          {message}
        </Text>
        {action && <Button variant="link" {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 10, borderRadius: radii.field, padding: spacing.md },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
});
