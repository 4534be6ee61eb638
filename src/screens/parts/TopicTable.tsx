import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Label, SectionCard, useFrame } from '../../components';
import { topicById } from '../../content/topics';
import {
  SUPPORT_BELOW_PERCENT,
  SUPPORT_MIN_ATTEMPTS,
  type TopicSummary,
} from '../../rules/evaluation';
import { colors, fontSizes } from '../../theme';
import TopicRow, { columns } from './TopicRow';

type Props = { topics: TopicSummary[] };

/** What the card needs for five columns of unscaled text. */
const COLUMNS_WIDTH = 320;

const note = { size: fontSizes.small, color: colors.quiet };

export default function TopicTable({ topics }: Props) {
  const { t } = useTranslation(undefined, { keyPrefix: 'adult.evaluation' });
  const { width } = useFrame();
  const { fontScale } = useWindowDimensions();
  const inColumns = width >= COLUMNS_WIDTH * fontScale;
  const untouched = topics
    .filter(topic => topic.attempts === 0)
    .map(topic => topicById[topic.topicId].title);

  return (
    <SectionCard title={t('topics')}>
      {inColumns && (
        <View aria-hidden style={styles.head}>
          {columns.map(({ name, flex }) => (
            <Label key={name} {...note} style={{ flex }}>
              {t(name)}
            </Label>
          ))}
        </View>
      )}
      <View role="list" style={styles.rows}>
        {topics
          .filter(topic => topic.attempts > 0)
          .map(topic => (
            <TopicRow key={topic.topicId} topic={topic} inColumns={inColumns} />
          ))}
      </View>
      <Label {...note}>
        {t('legend', {
          attempts: SUPPORT_MIN_ATTEMPTS,
          percent: SUPPORT_BELOW_PERCENT,
        })}
      </Label>
      {untouched.length > 0 && (
        <View>
          <Label bold size={fontSizes.adult}>
            {t('untouched')}
          </Label>
          <Label {...note}>{untouched.join('\u00a0· ')}</Label>
        </View>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row' },
  rows: {
    marginHorizontal: -16,
    borderTopWidth: 1,
    borderColor: colors.softFill,
  },
});
