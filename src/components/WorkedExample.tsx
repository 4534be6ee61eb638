import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { ExampleStep } from '../content/types';
import { colors, radii } from '../theme';
import BlockWords from './BlockWords';
import { DIALOG_WIDTH } from './Dialog';
import Label from './Label';
import RoundButton from './RoundButton';
import SpokenText from './SpokenText';
import useFrame from './useFrame';

type Props = {
  steps: ExampleStep[];
  onListen: (text: string) => void;
  onStep?: (text: string) => void;
};

const INSETS = 52;

export default function WorkedExample({ steps, onListen, onStep }: Props) {
  const { t } = useTranslation();
  const { width } = useFrame();
  const [index, setIndex] = useState(0);
  const { text, words } = steps[index];
  const goTo = (next: number) => {
    setIndex(next);
    // aria-live has no effect on iOS, nor on a view that Android flattens.
    AccessibilityInfo.announceForAccessibility(steps[next].text);
    onStep?.(steps[next].text);
  };
  return (
    <View style={styles.example}>
      <View aria-live="polite" style={styles.step}>
        <BlockWords
          key={index}
          words={words.map(blocks => ({ blocks }))}
          room={Math.min(width, DIALOG_WIDTH) - INSETS}
          onListen={() => onListen(text)}
        />
        <SpokenText text={text} onListen={onListen} />
      </View>
      <View style={styles.pager}>
        <RoundButton
          look="soft"
          icon="arrow-left"
          label={t('help.previousStep')}
          disabled={index === 0}
          onPress={() => goTo(index - 1)}
        />
        <Label bold centered color={colors.quiet} style={styles.count}>
          {t('help.step', { number: index + 1, total: steps.length })}
        </Label>
        <RoundButton
          look="strong"
          icon="arrow-right"
          label={t('help.nextStep')}
          disabled={index === steps.length - 1}
          onPress={() => goTo(index + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  example: {
    padding: 8,
    gap: 4,
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: colors.softFill,
  },
  // As high as the largest step, so that the arrows stay under the finger.
  step: { minHeight: 200, justifyContent: 'space-evenly', gap: 4 },
  pager: { flexDirection: 'row', alignItems: 'center' },
  count: { flex: 1 },
});
