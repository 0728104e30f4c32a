import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import PenLine from 'lucide-react-native/icons/pen-line';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { Formatter } from '@/lib/formatter';
import type { JournalEntry } from '@/lib/journal';
import type { LocalDate } from '@/lib/model';
import {
  formatAdjustmentChange,
  getAdjustmentName,
  getStageEventName,
  joinParts,
} from '@/lib/recordText';
import { getTaskName } from '@/lib/reminderText';
import { useNow } from '@/state/minute';
import { useFormatter } from '@/state/settings';
import { type ColorName, radii, spacing } from '@/theme';
import { Icon, type IconComponent } from '@/ui/Icon';
import { PressableSurface } from '@/ui/PressableSurface';
import { Text } from '@/ui/Text';

import { getEditAdjustmentPath } from '../adjustments/adjustmentPath';
import { ADJUSTMENT_ICONS } from '../adjustments/AdjustmentTypeField';
import { getBatchPath } from '../common/navigation';

const MARKER_COLORS: Record<JournalEntry['type'], { fill: ColorName; icon: ColorName }> = {
  note: { fill: 'accentSurface', icon: 'accent' },
  adjustment: { fill: 'accentSurface', icon: 'accent' },
  stage: { fill: 'primary', icon: 'onPrimary' },
  completion: { fill: 'track', icon: 'textSecondary' },
};

interface EntryContent {
  icon: IconComponent;
  title?: string;
  text?: string;
  editPath?: string;
}

function getEntryContent({ type, record }: JournalEntry, formatter: Formatter): EntryContent {
  switch (type) {
    case 'note': {
      const editPath = getBatchPath(record.batchId, 'note', { noteId: record.id });
      return { icon: PenLine, text: record.text, editPath };
    }
    case 'adjustment':
      return {
        icon: ADJUSTMENT_ICONS[record.type],
        title: getAdjustmentName(record),
        text: joinParts([formatAdjustmentChange(record, formatter), record.note], '\n'),
        editPath: getEditAdjustmentPath(record),
      };
    case 'stage':
      return { icon: Flag, title: getStageEventName(record) };
    case 'completion':
      return { icon: Check, title: getTaskName(record) };
  }
}

export function JournalEntryRow({
  entry,
  startedAt,
}: {
  entry: JournalEntry;
  startedAt: LocalDate;
}) {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const now = useNow();
  const { icon, title, text, editPath } = getEntryContent(entry, formatter);
  const marker = MARKER_COLORS[entry.type];
  const isStart = entry.type === 'stage' && entry.record.fromStage === null;
  const content = (
    <>
      <View style={[styles.marker, { backgroundColor: colors[marker.fill] }]}>
        <Icon icon={icon} color={marker.icon} size={18} />
      </View>
      <View style={styles.texts}>
        {title ? <Text variant="detailStrong">{title}</Text> : null}
        {text ? <Text variant="detail">{text}</Text> : null}
        <Text variant="caption" color="textSecondary">
          {isStart
            ? formatter.formatDay(startedAt, now)
            : formatter.formatDayAndTime(entry.at, now)}
        </Text>
      </View>
    </>
  );
  return editPath ? (
    <PressableSurface onPress={() => router.navigate(editPath)} style={styles.row}>
      {content}
    </PressableSurface>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  marker: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  texts: { flex: 1 },
});
