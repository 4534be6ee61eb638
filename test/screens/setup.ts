import { View } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('react-native-reanimated').setUpTests();

// React Native's Jest views lack this method of real ones.
View.prototype.getBoundingClientRect = () => ({ x: 0, y: 0 });
