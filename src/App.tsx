import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {
  createStaticNavigation,
  DefaultTheme,
  type StaticParamList,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorBoundary, TabBar } from './components';
import { DeviceContext } from './device/DeviceContext';
import type { Device } from './device/types';
import useOnBackground from './device/useOnBackground';
import i18n from './i18n';
import {
  ChildProvider,
  EvaluationScreen,
  ExerciseScreen,
  GateScreen,
  PathScreen,
  PickerScreen,
  ProfileFormScreen,
  ProfilesScreen,
  ResultScreen,
  SettingsScreen,
  TopicScreen,
  TrophiesScreen,
  VideoScreen,
} from './screens';
import { createReduxStore, useAdultUnlocked, type Store } from './store';
import { colors } from './theme';

export type Services = { store: Store; device: Device };

const screenOptions = { headerShown: false };
const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;
const useAdultLocked = () => !useAdultUnlocked();

const LearnStack = createNativeStackNavigator({
  screenOptions,
  screens: { Path: PathScreen, Topic: TopicScreen },
});

const ChildTabs = createBottomTabNavigator({
  screenOptions,
  tabBar,
  screens: { Learn: LearnStack, Trophies: TrophiesScreen },
});

const AdultTabs = createBottomTabNavigator({
  screenOptions,
  tabBar,
  screens: {
    Profiles: ProfilesScreen,
    Evaluation: EvaluationScreen,
    Settings: SettingsScreen,
  },
});

const AppStack = createNativeStackNavigator({
  screenOptions,
  groups: {
    Children: {
      if: useAdultLocked,
      screens: {
        Picker: PickerScreen,
        Child: ChildTabs,
        Exercise: {
          screen: ExerciseScreen,
          options: { gestureEnabled: false },
        },
        Video: VideoScreen,
        Result: ResultScreen,
        Gate: GateScreen,
      },
    },
    // These routes exist only behind the gate, so no way back leads into them.
    Adults: {
      if: useAdultUnlocked,
      screens: { Adult: AdultTabs, ProfileForm: ProfileFormScreen },
    },
  },
});

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof AppStack> {}
  }
}

const Navigation = createStaticNavigation(AppStack);

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.ground },
};

export default function App({
  services: { store, device },
}: {
  services: Services;
}) {
  const [reduxStore] = useState(() => createReduxStore(store));
  useOnBackground(() => device.sound.stop());
  return (
    <Provider store={reduxStore}>
      <DeviceContext value={device}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <StatusBar barStyle="dark-content" />
              <ErrorBoundary>
                <ChildProvider>
                  <Navigation
                    theme={theme}
                    documentTitle={{ enabled: false }}
                  />
                </ChildProvider>
              </ErrorBoundary>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </DeviceContext>
    </Provider>
  );
}
