import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Label, Picture, RoundButton, useFrame } from '../components';
import { GAP, type Task } from '../content/types';
import { isTyped } from '../rules/mistakes';
import {
  colors,
  fittingSize,
  fontSizes,
  layout,
  longestWord,
  radii,
  textWidth,
} from '../theme';
import GapLine from './parts/GapLine';
import type { BoardState } from './parts/types';

type Props = {
  task: Task;
  /** Such as „Aufgabe 3 von 8“. */
  position: string;
  /** What stands in the line's gap, and the widest thing that can. */
  filling: string;
  widestFilling: string;
  state: BoardState;
  /** A tip or the outcome needs room: on a short screen, that of the instruction. */
  crowded: boolean;
  onListen: (text: string) => void;
};

const SPACING = 10;
const PADDING = 12;
/** A clue of up to this many letters is a task word, not a sentence. */
const WORD_LENGTH = 14;
/** A `line` wider than this many rows uses a smaller font size. */
const MAX_FULL_SIZE_ROWS = 1.8;

function TaskCard({
  task,
  position,
  filling,
  widestFilling,
  state,
  crowded,
  onListen,
}: Props) {
  const { t } = useTranslation();
  const { width, wordSize, isShort, isRoomy } = useFrame();
  const { prompt, clue, speech, payload } = task;
  const line = 'line' in payload ? payload.line : null;
  const hasText = Boolean(line || clue);
  const showsPrompt = !(isShort && crowded);
  // On a short screen, `clue` and `line` under a tip need the picture's width.
  const picture = !showsPrompt && clue && line ? null : task.picture;
  const showsPosition =
    showsPrompt && !(isShort && (isTyped(task) || task.type === 'sort'));

  const isPictureAbove =
    !isShort && !crowded && hasText && task.type === 'buildWord';
  const isPictureLarge = isPictureAbove || (!hasText && showsPrompt);
  const pictureSize =
    (isPictureLarge ? (isShort ? 1.6 : 2.2) : 1) * (isRoomy ? 72 : 52);
  const drawing = picture && <Picture name={picture} size={pictureSize} />;

  const textRoom =
    width -
    2 * PADDING -
    (speech ? layout.target + SPACING : 0) -
    (picture && !isPictureAbove ? pictureSize + SPACING : 0);
  const sizeFor = (text: string, size: number) =>
    fittingSize(longestWord(text), textRoom - 4, size);
  const readingSize = isRoomy ? 26 : 20;
  const isLineCompact =
    (isShort && isTyped(task)) ||
    textWidth(line?.replace(GAP, widestFilling) ?? '', wordSize) >
      MAX_FULL_SIZE_ROWS * textRoom;

  if (!showsPrompt && !hasText && !picture && !speech) {
    return null;
  }
  return (
    <Card style={[styles.card, !isShort && styles.spaced]}>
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
            onPress={() => onListen(prompt)}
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
              onPress={() => onListen(speech)}
            />
          )}
          {speech && !hasText && !picture && (
            <Label aria-hidden size={readingSize} color={colors.quiet}>
              {t('exercise.listen')}
            </Label>
          )}
          {hasText && (
            <View style={speech || picture ? styles.text : styles.loneText}>
              {clue && (
                <Label
                  size={sizeFor(
                    clue,
                    line
                      ? readingSize - 2
                      : clue.length > WORD_LENGTH
                      ? readingSize + 2
                      : wordSize,
                  )}
                >
                  {clue}
                </Label>
              )}
              {line && (
                <GapLine
                  line={line}
                  filling={filling}
                  state={state}
                  size={sizeFor(
                    line.replace(
                      GAP,
                      longestWord(`${widestFilling} ${GAP}${GAP}`),
                    ),
                    isLineCompact ? fontSizes.lead : wordSize,
                  )}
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

export default memo(TaskCard);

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
    gap: SPACING,
  },
  text: { flex: 1 },
  loneText: { flexShrink: 1 },
});
