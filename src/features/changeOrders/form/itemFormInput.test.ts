import { buildProfile } from '../../../../test/builders/buildProfile';
import { createEmptyItemInput } from './itemFormInput';

const PROFILE = buildProfile({ currency: 'USD', defaultRate: 8500 });

it("prefills the default rate for a job in the profile's currency", () => {
  expect(createEmptyItemInput('item', PROFILE, 'USD', 'en-US').rateMinor).toBe('85.00');
});

it('leaves the rate empty for a job in another currency', () => {
  expect(createEmptyItemInput('item', PROFILE, 'JPY', 'en-US').rateMinor).toBe('');
});
