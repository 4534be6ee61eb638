import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, fontSizes, radii } from '../theme';
import Appear from './Appear';
import Icon from './Icon';
import Label from './Label';
import useAnnouncement from './useAnnouncement';

const looks = {
  right: { icon: 'check-circle', color: colors.right, fill: colors.rightFill },
  shown: { icon: 'lightbulb-on', color: colors.help, fill: colors.helpFill },
} as const;

type Props = {
  outcome: keyof typeof looks;
  summary: string;
  children: ReactNode;
};

export default function OutcomeCard({ outcome, summary, children }: Props) {
  const { t } = useTranslation();
  const { icon, color, fill } = looks[outcome];
  const title = t(`exercise.${outcome}`);
  useAnnouncement(`${title} ${summary}`);
  return (
    <Appear motion="rise" style={[styles.card, { backgroundColor: fill }]}>
      <View role="alert" style={styles.title}>
        <Appear motion="pop">
          <Icon name={icon} size={30} color={color} />
        </Appear>
        <Label bold size={fontSizes.lead} color={color}>
          {title}
        </Label>
      </View>
      {children}
    </Appear>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 12,
    paddingVertical: 10,
    gap: 2,
    borderRadius: radii.card,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
