import { Linking, Platform } from 'react-native';

const dialable = (phone: string) => phone.replace(/[^\d+]/g, '');

export const callNumber = (phone: string) => Linking.openURL(`tel:${dialable(phone)}`);
export const writeEmail = (address: string) => Linking.openURL(`mailto:${encodeURIComponent(address)}`);

const MAPS = Platform.select({
  ios: 'maps:?q=',
  android: 'geo:0,0?q=',
  default: 'https://www.google.com/maps/search/?api=1&query=',
});
export const openInMaps = (address: string) => Linking.openURL(MAPS + encodeURIComponent(address));

export function openSms(phone: string, text: string) {
  return Linking.openURL(`sms:${dialable(phone)}${Platform.OS === 'ios' ? '&' : '?'}body=${encodeURIComponent(text)}`);
}

export const openWhatsApp = (phone: string, text: string) =>
  Linking.openURL(`https://wa.me/${phone.replace(/\D/g, '')}?text=${encodeURIComponent(text)}`);

/** A page cannot open the browser's settings. */
export const openSettings = Platform.OS === 'web' ? undefined : () => Linking.openSettings();
