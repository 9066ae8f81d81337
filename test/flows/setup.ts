import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '../userActions';

/** Starts on Setup, and ends by requesting the permissions. */
export async function submitSetupScreens(businessName = 'Ridgeline Roofing') {
  await enterText('Business name', businessName);
  await pressButton('Continue');
  await screen.findByText('Two permissions');
  await pressButton('Continue');
}
