import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { radii, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { PINNED_TEXT_SCALES, TextScaleLimit } from './TextScaleLimit';

/** A longer title is a batch name, which at full size would crowd out the form. */
const MAX_LARGE_TITLE_LENGTH = 28;

interface SheetHeaderProps {
  title: string;
  eyebrow?: string;
  closeLabel: string;
  onClose?: () => void;
}

export function SheetHeader({ title, eyebrow, closeLabel, onClose }: SheetHeaderProps) {
  const { colors } = useTheme();
  return (
    <TextScaleLimit maxScale={PINNED_TEXT_SCALES.header}>
      <View style={styles.header}>
        {onClose && <View style={[styles.handle, { backgroundColor: colors.divider }]} />}
        <View style={styles.row}>
          <View style={styles.texts}>
            {eyebrow ? (
              <Text variant="label" numberOfLines={1}>
                {eyebrow}
              </Text>
            ) : null}
            <Text
              role="heading"
              variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
              numberOfLines={3}
            >
              {title}
            </Text>
          </View>
          {onClose && <IconButton icon={X} label={closeLabel} variant="muted" onPress={onClose} />}
        </View>
      </View>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingTop: 24, paddingBottom: spacing.md },
  handle: {
    position: 'absolute',
    top: 10,
    alignSelf: 'center',
    width: 44,
    height: 5,
    borderRadius: radii.pill,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
