import { pick } from 'es-toolkit';
import type { Tax } from '../changeOrder/changeOrderTerms';
import type { Language } from '../text/language';
import { replaceNestedLoneSurrogates } from '../text/typedText';
import { type Branding, DEFAULT_BRANDING } from './branding';
import type { Profile } from './profile';

export interface Settings {
  profile: Profile;
  branding: Branding;
  /** Whether the user has accepted or declined the offer to complete the business details. */
  isDetailsOfferAnswered: boolean;
  /** Null follows the phone's language. */
  appLanguage: Language | null;
  /** Whether the app asks for the phone's biometrics or passcode before it shows anything. */
  isLockOn: boolean;
  /** The fingerprints of the owner's other keys, which sealed restored work. */
  earlierKeyFingerprints: string[];
  /** Whether the shutter keeps a photo without its review. */
  isRapidModeOn: boolean;
  /** The name that the contractor last signed with. */
  signerName: string;
  /** The contractor's saved signature, as `strokesSvg`. */
  savedSignatureSvg: string | null;
  /** The tax that a new change order starts with. */
  defaultTax: Tax | null;
  /** The texts that a new certificate starts with. */
  defaultWarranty: string;
  defaultTerms: string;
  paymentInstructions: string;
}

export function createSettings(profile: Profile): Settings {
  return {
    profile,
    branding: DEFAULT_BRANDING,
    isDetailsOfferAnswered: false,
    appLanguage: null,
    isLockOn: false,
    earlierKeyFingerprints: [],
    isRapidModeOn: false,
    signerName: '',
    savedSignatureSvg: null,
    defaultTax: null,
    defaultWarranty: '',
    defaultTerms: '',
    paymentInstructions: '',
  };
}

/** Converts the settings of any released version. Each missing field takes its default. */
export function migrateSettings(storedSettings: Pick<Settings, 'profile'>): Settings {
  const defaults = createSettings(storedSettings.profile);
  return pick(
    { ...defaults, ...replaceNestedLoneSurrogates(storedSettings) },
    Object.keys(defaults) as (keyof Settings)[],
  );
}
