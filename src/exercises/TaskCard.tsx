import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Card, Label, Picture, RoundButton, useFrame } from '../components';
import type { Task } from '../content/types';
import { colors, fontSizes, radii } from '../theme';
import GapLine from './parts/GapLine';
import type { Gap } from './parts/getGap';
import {
  CARD_PADDING,
  CARD_SPACING,
  getTaskCardLayout,
} from './taskCardLayout';

type Props = {
  task: Task;
  /** Such as „Aufgabe 3 von 8“. */
  position: string;
  gap: Gap | null;
  /** A tip or the outcome needs room: on a short screen, that of the instruction. */
  crowded: boolean;
  onListen: (text: string) => void;
};

export default function TaskCard({
  task,
  position,
  gap,
  crowded,
  onListen,
}: Props) {
  const { t } = useTranslation();
  const frame = useFrame();
  const { prompt, speech } = task;
  const {
    showsPrompt,
    showsPosition,
    readingSize,
    isPictureAbove,
    picture,
    clue,
    line,
  } = getTaskCardLayout(task, frame, crowded, gap?.widestFilling ?? '');
  const hasText = Boolean(line || clue);
  const drawing = picture && <Picture {...picture} />;
  const playPrompt = useLatestCallback(() => onListen(prompt));
  const playSpeech = useLatestCallback(() => speech && onListen(speech));

  if (!showsPrompt && !hasText && !picture && !speech) {
    return null;
  }
  return (
    <Card style={[styles.card, !frame.isShort && styles.spaced]}>
      {showsPosition && (
        <View style={styles.chip}>
          <Label bold size={fontSizes.adult} color={colors.quiet}>
            {position}
          </Label>
        </View>
      )}
      {showsPrompt && (
        <View style={styles.row}>
          <RoundButton
            look={speech ? 'soft' : 'strong'}
            icon="volume-high"
            label={t('exercise.readPrompt')}
            onPress={playPrompt}
          />
          <Label role="heading" bold size={readingSize} style={styles.text}>
            {prompt}
          </Label>
        </View>
      )}
      {isPictureAbove && drawing && <View style={styles.row}>{drawing}</View>}
      {(hasText || picture || speech) && (
        <View style={styles.row}>
          {speech && (
            <RoundButton
              look="strong"
              icon="ear-hearing"
              label={t('exercise.listen')}
              onPress={playSpeech}
            />
          )}
          {speech && !hasText && !picture && (
            <Label aria-hidden size={readingSize} color={colors.quiet}>
              {t('exercise.listen')}
            </Label>
          )}
          {hasText && (
            <View style={speech || picture ? styles.text : styles.loneText}>
              {clue && <Label size={clue.size}>{clue.text}</Label>}
              {line && gap && (
                <GapLine
                  line={line.text}
                  size={line.size}
                  filling={gap.filling}
                  state={gap.state}
                />
              )}
            </View>
          )}
          {!isPictureAbove && drawing}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: CARD_PADDING },
  spaced: { gap: 10, paddingBottom: 16 },
  chip: {
    alignSelf: 'flex-start',
    paddingHorizontal: 12,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.ground,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: CARD_SPACING,
  },
  text: { flex: 1 },
  loneText: { flexShrink: 1 },
});
