import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label, LetterKeyboard, useFrame } from '../../components';
import { typed, wordAroundGap } from '../../rules/typing';
import { colors, fittingSize } from '../../theme';
import AnswerBox from './AnswerBox';
import markColors from './markColors';
import type { ViewProps } from './types';

type Props = ViewProps<'listenWrite' | 'fillGap'>;

const INSETS = 44;

export default function Typing({
  task,
  answer,
  state,
  disabled,
  onChange,
}: Props) {
  const { t } = useTranslation();
  const { width, wordSize } = useFrame();
  const onKey = useCallback(
    (key: string) => onChange(text => typed(text, key)),
    [onChange],
  );
  const [start, end] = wordAroundGap(task.payload.line);
  const word = start + answer + end;
  const size = fittingSize(word, width - INSETS, wordSize + 4);
  const isSolved = state === 'solved';
  return (
    <View style={styles.board}>
      <AnswerBox
        accessible
        role="status"
        aria-live="polite"
        aria-label={t('board.typed', { word })}
        state={state}
        style={{ minHeight: wordSize * 2 }}
      >
        <Label bold size={size} allowFontScaling={false}>
          {start}
          <Label
            bold
            size={size}
            color={start || end ? markColors[state].line : colors.ink}
          >
            {answer}
          </Label>
        </Label>
        {!isSolved && (
          <View style={[styles.caret, { marginTop: size * 0.8 }]} />
        )}
        <Label bold size={size} allowFontScaling={false}>
          {end}
        </Label>
      </AnswerBox>
      {/* Hidden at once; the slower unmount waits for the deferred `disabled`. */}
      {!disabled && (
        <View style={isSolved && styles.hidden}>
          <LetterKeyboard onKey={onKey} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flexGrow: 1, justifyContent: 'space-between', gap: 4 },
  hidden: { display: 'none' },
  // It lies flat, as an upright caret would read as an l.
  caret: {
    width: 18,
    height: 3,
    marginHorizontal: 2,
    borderRadius: 2,
    backgroundColor: colors.title,
  },
});
