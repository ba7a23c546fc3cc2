import { Linking, Platform } from 'react-native';

export const callNumber = (phone: string) => Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`);
export const writeEmail = (address: string) => Linking.openURL(`mailto:${encodeURIComponent(address)}`);

const MAPS = Platform.select({
  ios: 'maps:?q=',
  android: 'geo:0,0?q=',
  default: 'https://www.google.com/maps/search/?api=1&query=',
});
export const openInMaps = (address: string) => Linking.openURL(MAPS + encodeURIComponent(address));
