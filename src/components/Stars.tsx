import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme';
import Appear from './Appear';
import Icon from './Icon';

type Props = { count: number; size?: number; animated?: boolean };

function Stars({ count, size = 24, animated }: Props) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('stars', { count })}
      style={styles.row}
    >
      {[0, 1, 2].map(place => {
        if (place >= count) {
          return (
            <Icon
              key={place}
              name="star-outline"
              size={size}
              color={colors.quiet}
            />
          );
        }
        const star = (
          <Icon key={place} name="star" size={size} color={colors.star} />
        );
        return animated ? (
          <Appear key={place} motion="pop" delay={place * 280}>
            {star}
          </Appear>
        ) : (
          star
        );
      })}
    </View>
  );
}

export default memo(Stars);

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
