import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import type { Links } from '../services/links';

const MAP_URL_PREFIX = Platform.OS === 'ios' ? 'maps://?q=' : 'geo:0,0?q=';

async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}

export const links: Links = {
  openUrl,
  openMap: (address) => openUrl(MAP_URL_PREFIX + encodeURIComponent(address)),
};
