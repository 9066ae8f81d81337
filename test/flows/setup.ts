import { enterText, pressButton } from '../userActions';

/** Starts on Setup, and ends by requesting the permissions. */
export async function submitSetupScreens(businessName = 'Ridgeline Roofing') {
  await enterText('Business name', businessName);
  await pressButton('Continue');
  await pressButton('Choose permissions');
}
