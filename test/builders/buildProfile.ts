import type { Profile } from '../../src/domain/profile/profile';

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    businessName: 'Ridgeline Roofing',
    trade: 'roofing',
    phone: '',
    email: '',
    address: '',
    licenseNumber: '',
    currency: 'USD',
    defaultRate: null,
    tempUnit: 'C',
    paperSize: 'letter',
    ...overrides,
  };
}
