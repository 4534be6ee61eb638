import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Label, Picture, RoundButton, useFrame } from '../components';
import type { Task } from '../content/types';
import { isTyped } from '../rules/mistakes';
import {
  colors,
  fittingSize,
  fontSizes,
  layout,
  longestWord,
  radii,
} from '../theme';
import GapLine from './parts/GapLine';
import type { BoardState } from './parts/types';

type Props = {
  task: Task;
  /** Such as „Aufgabe 3 von 8“. */
  position: string;
  /** What stands in the line's gap. */
  filling: string;
  state: BoardState;
  /** A tip or the outcome needs room: on a short screen, that of the instruction. */
  crowded: boolean;
  onListen: (text: string) => void;
};

const GAP = 10;
const PADDING = 12;

export default memo(function TaskCard({
  task,
  position,
  filling,
  state,
  crowded,
  onListen,
}: Props) {
  const { t } = useTranslation();
  const { width, wordSize, isShort, isRoomy } = useFrame();
  const { prompt, clue, picture, speech } = task;
  const line = lineOf(task, state);
  const hasText = Boolean(line || clue);
  const showsPrompt = !(isShort && crowded);
  const isPictureLarge = !isShort && !crowded && !line;
  const pictureSize = (isPictureLarge ? 2 : 1) * (isRoomy ? 80 : 56);
  const textRoom =
    width -
    2 * PADDING -
    (speech ? layout.target + GAP : 0) -
    (picture ? pictureSize + GAP : 0);
  const drawing = picture && <Picture name={picture} size={pictureSize} />;

  if (!showsPrompt && !hasText && !picture && !speech) {
    return null;
  }
  return (
    <Card style={[styles.card, !isShort && styles.spaced]}>
      {!isShort && (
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
            onPress={() => onListen(prompt)}
          />
          <Label
            role="heading"
            bold
            size={isRoomy ? 26 : 20}
            style={styles.text}
          >
            {prompt}
          </Label>
        </View>
      )}
      {isPictureLarge && hasText && drawing && (
        <View style={styles.row}>{drawing}</View>
      )}
      {(hasText || picture || speech) && (
        <View style={styles.row}>
          {speech && (
            <RoundButton
              look="strong"
              icon="ear-hearing"
              label={t('exercise.listen')}
              onPress={() => onListen(speech)}
            />
          )}
          {hasText && (
            <View style={styles.text}>
              {clue && (
                <Label
                  size={isRoomy ? 24 : line ? fontSizes.body : 20}
                  color={line ? colors.quiet : colors.ink}
                >
                  {clue}
                </Label>
              )}
              {line && (
                <GapLine
                  line={line}
                  filling={filling}
                  state={state}
                  size={fittingSize(
                    `${longestWord(`${line} ${task.summary}`)}_.`,
                    textRoom,
                    isShort && isTyped(task) ? fontSizes.lead : wordSize,
                  )}
                />
              )}
            </View>
          )}
          {!(isPictureLarge && hasText) && drawing}
        </View>
      )}
    </Card>
  );
});

function lineOf({ type, payload }: Task, state: BoardState): string | null {
  if (type === 'relatedWord' && state === 'solved') {
    return payload.word;
  }
  return 'line' in payload ? payload.line : null;
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: PADDING },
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
    gap: GAP,
  },
  text: { flex: 1 },
});
