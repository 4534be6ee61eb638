import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label, Picture, Tappable, useFrame } from '../components';
import type { Piece } from '../content/types';
import { without } from '../rules/answers';
import { colors, fittingSize, longestWord, radii } from '../theme';
import AnswerBox from './parts/AnswerBox';
import Draggable from './parts/Draggable';
import markColors from './parts/markColors';
import type { ViewProps } from './parts/types';
import useDragBoard from './parts/useDragBoard';
import WordTile from './parts/WordTile';

const GAP = 6;
const BASKET_INSETS = 8;

export default function SortView({
  task,
  answer,
  state,
  disabled,
  onChange,
  onTake,
}: ViewProps<'sort'>) {
  const { t } = useTranslation();
  const { width, wordSize, isShort } = useFrame();
  const board = useDragBoard();
  const [held, setHeld] = useState<string>();
  const { words, baskets } = task.payload;
  const basketRoom = (width + GAP) / baskets.length - GAP - BASKET_INSETS;
  const isSolved = state === 'solved';
  const heldIn = held && answer[held];
  const waiting = words.filter(piece => !answer[piece.text]);

  function take(piece: Piece) {
    setHeld(piece.text);
    onTake(piece);
  }

  function put(word: string | undefined, basket: string | undefined) {
    if (word && basket) {
      onChange(places => ({ ...places, [word]: basket }));
      setHeld(undefined);
    }
  }

  function tap(piece: Piece) {
    const basket = answer[piece.text];
    if (!basket) {
      take(piece);
    } else if (held && held !== piece.text) {
      // With a word in hand, a tap anywhere in a basket puts it there.
      put(held, basket);
    } else {
      onChange(places => without(places, piece.text));
      take(piece);
    }
  }

  function renderWord(piece: Piece) {
    const { text } = piece;
    const basket = answer[text];
    return (
      <Draggable
        key={text}
        board={board}
        id={text}
        label={basket ? t('board.sorted', { text, basket }) : text}
        selected={held === text}
        onTop={held === text}
        disabled={disabled}
        onTap={() => tap(piece)}
        onLift={() => take(piece)}
        onDrop={finger => put(text, board.targetAt(finger, baskets))}
      >
        <WordTile
          piece={basket ? { text: (isSolved && piece.whole) || text } : piece}
          size={basket ? wordSize - 6 : wordSize}
          room={basket ? basketRoom : width}
          marked={held === text && !isSolved && markColors.open}
        />
      </Draggable>
    );
  }

  return (
    <View style={[styles.board, !isShort && styles.spaced]}>
      {waiting.length > 0 && (
        <View
          collapsable={false}
          style={[styles.tray, !heldIn && styles.onTop]}
        >
          {waiting.map(renderWord)}
        </View>
      )}
      <View style={[styles.baskets, !isSolved && styles.deep]}>
        {baskets.map(basket => {
          const sorted = words.filter(piece => answer[piece.text] === basket);
          return (
            <AnswerBox
              key={basket}
              ref={board.target(basket)}
              state={state}
              style={[
                styles.basket,
                Boolean(held) && state === 'open' && styles.inviting,
                heldIn === basket && styles.onTop,
              ]}
            >
              <Tappable
                aria-label={t('board.basket', { basket })}
                disabled={disabled}
                onPress={() => put(held, basket)}
                style={styles.opening}
              >
                {sorted.length === 0 && <Picture name="basket" size={48} />}
              </Tappable>
              <View aria-hidden style={styles.name}>
                <Label
                  bold
                  centered
                  color={colors.card}
                  size={fittingSize(
                    longestWord(basket),
                    basketRoom - 12,
                    wordSize - 8,
                  )}
                  allowFontScaling={false}
                >
                  {basket}
                </Label>
              </View>
              {sorted.map(renderWord)}
            </AnswerBox>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flexGrow: 1, gap: 10 },
  spaced: { gap: 20, marginTop: 8 },
  tray: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: GAP,
  },
  baskets: { flexDirection: 'row', gap: GAP },
  deep: { flexGrow: 1, maxHeight: 300 },
  basket: {
    flex: 1,
    minHeight: 100,
    flexDirection: 'column',
    alignItems: 'stretch',
    justifyContent: 'flex-start',
    gap: 4,
    padding: 2,
    paddingBottom: 6,
  },
  inviting: { borderColor: colors.title },
  opening: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 32,
  },
  name: {
    paddingVertical: 3,
    paddingHorizontal: 4,
    borderRadius: radii.tile - 4,
    backgroundColor: colors.button,
    pointerEvents: 'none',
  },
  onTop: { zIndex: 1 },
});
