import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BlockTile, Tappable, useFrame } from '../../components';
import { radii } from '../../theme';
import markColors from './markColors';
import type { ViewProps } from './types';
import WordTile, { tileWidth } from './WordTile';

type Props = ViewProps<'chooseSpelling' | 'fillGap' | 'relatedWord'>;

const GAP = 8;

export default function Options({
  task,
  answer,
  state,
  disabled,
  onChange,
  onTake,
}: Props) {
  const { t } = useTranslation();
  const { width, wordSize, isShort } = useFrame();
  const { options } = task.payload;
  const isSolved = state === 'solved';

  // All options are equally wide, in as many columns as divide them evenly.
  const widest = Math.max(
    ...options.map(option => tileWidth(option, wordSize)),
  );
  const widthIn = (columns: number) =>
    Math.floor((width + GAP) / columns) - GAP;
  const columns =
    [4, 3, 2].find(
      count => options.length % count === 0 && widest <= widthIn(count),
    ) ?? 1;

  return (
    <View
      role="radiogroup"
      aria-label={t('board.options')}
      style={[styles.options, !isShort && styles.spaced]}
    >
      {options.map(option => {
        const isChosen = option.text === answer;
        if (isSolved && isShort && !isChosen) {
          return null;
        }
        const choose = () => {
          onChange(() => option.text);
          onTake(option);
        };
        return (
          <Tappable
            key={option.text}
            role="radio"
            aria-checked={isChosen}
            disabled={disabled}
            onPress={choose}
            style={isSolved && !isChosen && styles.faded}
          >
            {option.role ? (
              <View
                style={[
                  styles.ring,
                  isChosen && { borderColor: markColors[state].line },
                ]}
              >
                <BlockTile
                  text={option.text}
                  role={option.role}
                  size={wordSize}
                  loose
                />
              </View>
            ) : (
              <WordTile
                piece={option}
                size={wordSize}
                room={widthIn(columns)}
                marked={isChosen && markColors[state]}
                style={[
                  { width: widthIn(columns) },
                  (!isShort || columns > 1) && styles.tall,
                ]}
              />
            )}
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: GAP,
  },
  spaced: { marginTop: 12 },
  tall: { minHeight: 64 },
  ring: {
    padding: 4,
    paddingTop: 0,
    borderRadius: radii.tile,
    borderWidth: 3,
    borderColor: 'transparent',
  },
  faded: { opacity: 0.35 },
});
