import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, fonts, fontSizes, radii } from '../theme';
import Label from './Label';
import Notice from './Notice';

type Props = TextInputProps & { label: string; error?: string };

export default function Field({ label, error, ...input }: Props) {
  return (
    <View style={styles.field}>
      <Label aria-hidden bold size={fontSizes.adult}>
        {label}
      </Label>
      <TextInput
        aria-label={label}
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        maxFontSizeMultiplier={1.3}
        {...input}
        style={[styles.input, error !== undefined && styles.refused]}
      />
      {error !== undefined && <Notice role="alert" text={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: colors.quiet,
    color: colors.ink,
    fontFamily: fonts.bold,
    fontSize: fontSizes.lead,
  },
  refused: { borderColor: colors.danger, backgroundColor: colors.dangerFill },
});
