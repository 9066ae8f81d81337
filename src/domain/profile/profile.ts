import type { CurrencyCode } from '../money/currency';
import type { PaperSize } from '../pdf/paperSize';
import type { TempUnit } from '../reading/temperature';
import type { Trade } from './trade';

/** The contractor's details, as documents print them. Omitted text is the empty string. */
export interface Business {
  businessName: string;
  trade: Trade;
  phone: string;
  email: string;
  address: string;
  licenseNumber: string;
}

export interface Profile extends Business {
  /** The currency of new jobs and of `defaultRate`. */
  currency: CurrencyCode;
  /** The hourly rate in minor units, or null when none is set. */
  defaultRate: number | null;
  tempUnit: TempUnit;
  paperSize: PaperSize;
}

/** Copies the printed fields of `profile`, for a sealed payload or a document. */
export function createBusinessSnapshot(profile: Profile): Business {
  const { businessName, trade, phone, email, address, licenseNumber } = profile;
  return { businessName, trade, phone, email, address, licenseNumber };
}
