import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { avatars } from '../content/avatars';
import { colors, fontSizes, radii } from '../theme';
import Icon from './Icon';
import Label from './Label';
import Picture from './Picture';
import Tappable from './Tappable';
import useFrame from './useFrame';

type Props = { avatarId: number; onChange: (avatarId: number) => void };

export default function AvatarChoice({ avatarId, onChange }: Props) {
  const { t } = useTranslation();
  const { isRoomy } = useFrame();
  const title = t('adult.form.avatar');
  return (
    <View style={styles.choice}>
      <Label bold size={fontSizes.adult}>
        {title}
      </Label>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {avatars.map(({ picture, name }, index) => {
          const isChosen = index + 1 === avatarId;
          return (
            <Tappable
              key={picture}
              role="radio"
              aria-label={name}
              aria-checked={isChosen}
              onPress={() => onChange(index + 1)}
              style={[styles.tile, isChosen && styles.chosen]}
            >
              <Picture name={picture} size={isRoomy ? 72 : 44} />
              {isChosen && (
                <View style={styles.tick}>
                  <Icon name="check-bold" size={14} color={colors.card} />
                </View>
              )}
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: 6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexBasis: '21%',
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: colors.ground,
    backgroundColor: colors.ground,
  },
  chosen: { borderColor: colors.title, backgroundColor: colors.answerBox },
  tick: {
    position: 'absolute',
    top: -6,
    right: -6,
    padding: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.title,
  },
});
