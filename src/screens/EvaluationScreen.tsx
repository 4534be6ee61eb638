import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChildChip, MessageCard } from '../components';
import { useProfilesQuery } from '../store';
import AdultTab from './parts/AdultTab';
import ChildEvaluation from './parts/ChildEvaluation';

export default function EvaluationScreen() {
  const { t } = useTranslation();
  const { data: profiles } = useProfilesQuery();
  const [chosenId, setChosenId] = useState<string>();
  const child = profiles?.find(({ id }) => id === chosenId) ?? profiles?.[0];

  return (
    <AdultTab title={t('tabs.Evaluation')}>
      {profiles?.length === 0 && (
        <MessageCard
          title={t('adult.profiles.none')}
          text={t('adult.evaluation.noChildHint')}
        />
      )}
      {child && (
        <>
          <View
            role="radiogroup"
            aria-label={t('adult.evaluation.child')}
            style={styles.chips}
          >
            {profiles?.map(({ id, name, avatarId }) => (
              <ChildChip
                key={id}
                name={name}
                avatarId={avatarId}
                chosen={id === child.id}
                onPress={() => setChosenId(id)}
              />
            ))}
          </View>
          <ChildEvaluation key={child.id} child={child} />
        </>
      )}
    </AdultTab>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
