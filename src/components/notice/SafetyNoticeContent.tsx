import ExternalLink from 'lucide-react-native/icons/external-link';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';

import { useOpenLink } from '../common/useOpenLink';

const TOPICS = ['craftLog', 'curingRisk', 'targets'] as const;

const RESOURCES = [
  { key: 'curing', url: 'https://nchfp.uga.edu/how/cure-smoke' },
  { key: 'botulism', url: 'https://www.cdc.gov/botulism/prevention/index.html' },
  {
    key: 'sausages',
    url: 'https://www.fsis.usda.gov/food-safety/safe-food-handling-and-preparation/meat-catfish/sausages-and-food-safety',
  },
  { key: 'rawMilk', url: 'https://www.cdc.gov/food-safety/foods/raw-milk.html' },
] as const;

export function SafetyNoticeContent() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <>
      {TOPICS.map((topic) => (
        <View key={topic} style={styles.topic}>
          <Text role="heading" variant="heading">
            {t(`settings.notice.${topic}.title`)}
          </Text>
          <Text variant="detail" color="textSecondary">
            {t(`settings.notice.${topic}.text`)}
          </Text>
        </View>
      ))}
      <View>
        <SectionHeader title={t('settings.notice.resourcesTitle')} />
        <Card padded={false}>
          {RESOURCES.map(({ key, url }, index) => (
            <Fragment key={key}>
              {index > 0 && <Divider isInset />}
              <ListRow
                title={t(`settings.notice.resources.${key}.subject`)}
                subtitle={t(`settings.notice.resources.${key}.publisher`)}
                trailing={<Icon icon={ExternalLink} color="accent" size={18} />}
                onPress={() => openLink(url)}
              />
            </Fragment>
          ))}
        </Card>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ topic: { gap: spacing.xs } });
