import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { AccuracyBar, MessageCard, SectionCard } from '../../components';
import { strategyById } from '../../content/topics';
import type { Profile } from '../../rules/records';
import { useEvaluationQuery } from '../../store';
import { colors } from '../../theme';
import FrequentMistake from './FrequentMistake';
import ReadFault from './ReadFault';
import TopicTable from './TopicTable';

type Props = { child: Profile };

export default function ChildEvaluation({ child: { id, name } }: Props) {
  const { t } = useTranslation(undefined, { keyPrefix: 'adult' });
  const query = useEvaluationQuery(id);

  if (query.error) {
    return <ReadFault query={query} />;
  }
  if (!query.data) {
    return (
      <ActivityIndicator
        aria-label={t('loading')}
        size="large"
        color={colors.progress}
      />
    );
  }
  const { attempts, strategies, topics, mistakes } = query.data;
  if (attempts === 0) {
    return (
      <MessageCard
        title={t('evaluation.noPractice')}
        text={t('evaluation.noPracticeHint', { name })}
      />
    );
  }
  return (
    <>
      <SectionCard title={t('evaluation.chart')}>
        {strategies.map(({ strategyId, percent, supportSuggested }) => (
          <AccuracyBar
            key={strategyId}
            title={strategyById[strategyId].title}
            percent={percent}
            weak={supportSuggested}
          />
        ))}
      </SectionCard>
      <TopicTable topics={topics} />
      {mistakes.length > 0 && (
        <SectionCard title={t('evaluation.mistakesTitle')}>
          {mistakes.map(mistake => (
            <FrequentMistake key={mistake.kind} {...mistake} />
          ))}
        </SectionCard>
      )}
    </>
  );
}
