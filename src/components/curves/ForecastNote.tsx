import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { countCalendarDays } from '@/lib/dates';
import type { EstimateBand, Forecast } from '@/lib/forecast';
import { useNow } from '@/state/minute';
import { useFormatter } from '@/state/settings';
import { radii, spacing } from '@/theme';
import { Text } from '@/ui/Text';

const TEXT_COMPONENTS = { strong: <Text variant="detailStrong" /> };

function RangeText({ band }: { band: EstimateBand }) {
  const { t } = useTranslation();
  const now = useNow();
  const formatter = useFormatter();

  function formatRangeEnd(time: number): string {
    const date = new Date(time);
    if (countCalendarDays(now, date) <= 0) return t('curves.estimate.today');
    // No-break spaces keep each date on one line.
    return formatter.formatDate(date, now).replaceAll(' ', '\u00A0');
  }

  const from = formatRangeEnd(band.earliestTime);
  const to = formatRangeEnd(band.latestTime);
  return (
    <Trans
      i18nKey={from === to ? 'curves.estimate.singleDay' : 'curves.estimate.range'}
      values={{ from, to }}
      components={TEXT_COMPONENTS}
    />
  );
}

export function ForecastNote({ forecast }: { forecast: Forecast }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.note, { backgroundColor: colors.accentSurface }]}>
      <Text variant="detail">
        {forecast.status === 'range' ? (
          <RangeText band={forecast.band} />
        ) : (
          t(`curves.estimate.${forecast.status}`)
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.sm, borderRadius: radii.field, padding: spacing.md },
});
