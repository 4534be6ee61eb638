import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { de } from 'date-fns/locale/de';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label, Stars } from '../../components';
import { topicById } from '../../content/topics';
import type { TopicSummary } from '../../rules/evaluation';
import { colors, fontSizes, radii } from '../../theme';

type Props = {
  topic: TopicSummary;
  /** Otherwise each figure carries its own name, as large text needs. */
  inColumns: boolean;
};

export const columns = [
  { name: 'attempts', flex: 7 },
  { name: 'accuracy', flex: 5.4 },
  { name: 'helpUses', flex: 4.8 },
  { name: 'lastPractised', flex: 7 },
  { name: 'stars', flex: 5 },
] as const;

export default function TopicRow({ topic, inColumns }: Props) {
  const { t } = useTranslation();
  const { percent, stars, supportSuggested, commonMistake } = topic;
  const { title } = topicById[topic.topicId];

  function dayOf(time: number) {
    if (isToday(time)) {
      return t('adult.evaluation.today');
    }
    return isYesterday(time)
      ? t('adult.evaluation.yesterday')
      : format(time, isThisYear(time) ? 'd. MMM' : 'dd.MM.yy', { locale: de });
  }

  const figures = {
    attempts: topic.attempts,
    accuracy: t('adult.evaluation.percent', { percent }),
    helpUses: topic.helpUses,
    lastPractised: dayOf(topic.lastPractisedAt!),
    stars,
  };
  const named = (name: keyof typeof figures) =>
    `${t(`adult.evaluation.${name}`)}: ${figures[name]}`;
  const support = supportSuggested && t('adult.evaluation.support');
  const often =
    supportSuggested &&
    commonMistake &&
    t('adult.evaluation.often', {
      mistake: t(`adult.mistakes.${commonMistake.kind}.title`),
      example: commonMistake.examples[0].given,
    });
  const spoken = [
    title,
    support,
    ...columns.map(({ name }) => named(name)),
    often,
  ];

  return (
    <View
      accessible
      role="listitem"
      aria-label={spoken.filter(Boolean).join(', ')}
      style={[styles.row, supportSuggested && styles.weak]}
    >
      <View style={[styles.line, styles.wrapping]}>
        <Label bold size={fontSizes.adult} style={styles.title}>
          {title}
        </Label>
        {support && (
          <View style={styles.badge}>
            <Label bold size={fontSizes.small} color={colors.card}>
              {support}
            </Label>
          </View>
        )}
      </View>
      <View style={[styles.line, !inColumns && styles.wrapping]}>
        {columns.map(({ name, flex }) => (
          <View key={name} style={inColumns && { flex }}>
            {name === 'stars' ? (
              <Stars count={stars} size={16} />
            ) : (
              <Label size={fontSizes.small}>
                {inColumns ? figures[name] : named(name)}
              </Label>
            )}
          </View>
        ))}
      </View>
      {often && (
        <Label size={fontSizes.small} color={colors.help}>
          {often}
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: 2,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: colors.softFill,
  },
  weak: { backgroundColor: colors.helpFill },
  line: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap', columnGap: 12 },
  title: { flexGrow: 1, flexShrink: 1 },
  badge: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radii.tile,
    backgroundColor: colors.help,
  },
});
