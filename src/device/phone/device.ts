import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type { Device } from '../types';
import { createMediaLoader } from './createMediaLoader';
import { audio, videos } from './mediaIndex';
import NativeDeviceLock from './NativeDeviceLock';
import { sound } from './sound';

export const device: Device = {
  lock: NativeDeviceLock,
  media: createMediaLoader(audio, videos),
  sound,
  keepAwake: { activate: activateKeepAwake, deactivate: deactivateKeepAwake },
};
