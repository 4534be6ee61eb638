import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, fontSizes, layout } from '../theme';
import Icon from './Icon';
import Label from './Label';
import Tappable from './Tappable';

const icons = {
  Learn: 'map-marker-path',
  Trophies: 'trophy',
  Profiles: 'account-multiple',
  Evaluation: 'chart-bar',
  Settings: 'cog',
} as const;

/** The library's own bar has room for tiny labels only. */
export default function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof typeof icons;
        const isActive = index === state.index;
        const color = isActive ? colors.activeTab : colors.quiet;
        const open = () => {
          // The event lets a stack in the active tab return to its first screen.
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          navigation.navigate(name);
        };
        return (
          <Tappable
            key={route.key}
            role="tab"
            aria-selected={isActive}
            onPress={open}
            style={styles.tab}
          >
            <Icon name={icons[name]} size={26} color={color} />
            <Label
              bold={isActive}
              color={color}
              size={state.routes.length > 2 ? fontSizes.small : fontSizes.body}
              maxFontSizeMultiplier={1.25}
            >
              {t(`tabs.${name}`)}
            </Label>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.softFill,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    maxWidth: layout.maxWidth / 3,
    alignItems: 'center',
    paddingVertical: 6,
  },
});
