import CRC32 from 'crc-32';

import { defineMessage } from '../text/translation';

const DARK = '#14171A';
const WHITE = '#FFFFFF';

/** An accent is only ever a rule or a background, and `textColor` has a contrast of 7 or more on it. */
export const ACCENTS = {
  yellow: { label: defineMessage('Yellow'), color: '#FFD000', textColor: DARK },
  orange: { label: defineMessage('Orange'), color: '#FF8F2E', textColor: DARK },
  red: { label: defineMessage('Red'), color: '#A81C1C', textColor: WHITE },
  brown: { label: defineMessage('Brown'), color: '#6F4420', textColor: WHITE },
  lime: { label: defineMessage('Light green'), color: '#9BD445', textColor: DARK },
  green: { label: defineMessage('Green'), color: '#17613A', textColor: WHITE },
  teal: { label: defineMessage('Teal'), color: '#075E68', textColor: WHITE },
  sky: { label: defineMessage('Light blue'), color: '#6FC3F5', textColor: DARK },
  blue: { label: defineMessage('Blue'), color: '#1450AA', textColor: WHITE },
  navy: { label: defineMessage('Navy'), color: '#1B2F5B', textColor: WHITE },
  purple: { label: defineMessage('Purple'), color: '#63329A', textColor: WHITE },
  slate: { label: defineMessage('Gray'), color: '#454C54', textColor: WHITE },
};

export type AccentName = keyof typeof ACCENTS;

export const ACCENT_NAMES = Object.keys(ACCENTS) as AccentName[];

/** How documents and shared images are styled. No signature covers it. */
export interface Branding {
  accentName: AccentName;
  logoPngBase64: string | null;
}

export const DEFAULT_BRANDING: Branding = { accentName: 'yellow', logoPngBase64: null };

export function createLogoUri(logoPngBase64: string): string {
  return `data:image/png;base64,${logoPngBase64}`;
}

export function calculateBrandingChecksum({ accentName, logoPngBase64 }: Branding): number {
  return CRC32.bstr(accentName + (logoPngBase64 ?? ''));
}
