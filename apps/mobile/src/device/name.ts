import Constants from 'expo-constants';
import { Platform } from 'react-native';

export const DEVICE_NAME: string = (Constants.deviceName ?? (Platform.OS === 'ios' ? 'iPhone' : 'Android')).slice(
  0,
  80,
);
