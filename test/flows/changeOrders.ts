import { screen } from '@testing-library/react-native';

import { getJobUrl } from '../../src/common/navigation/routes';
import { renderApp } from '../renderApp';
import type { JobScenario } from '../scenarios/JobScenario';
import { enterText, pressButton } from '../userActions';

/** Launches the app on the Unexpected tab of `job`. */
export async function openUnexpectedTab({ services, id }: JobScenario) {
  await renderApp({ services, url: getJobUrl(id, 'unexpected') });
  await screen.findByRole('button', { name: '+ UNEXPECTED' });
}

export async function openNewChangeOrderForm(job: JobScenario) {
  await openUnexpectedTab(job);
  await pressButton('+ UNEXPECTED');
  await screen.findByLabelText('Description');
}

/** Launches the app and opens change order 1 of `job`. */
export async function openChangeOrder(job: JobScenario) {
  await openUnexpectedTab(job);
  await pressButton(/^Change order 1,/);
  await screen.findByRole('heading', { name: 'Change order 1' });
}

/** Enters 2 h at 85.00 plus 3 × 12.50, which is 207.50. */
export async function fillChangeOrderForm(description = 'Rotten sheet') {
  await enterText('Description', description);
  await enterText('Labor hours', '2');
  await enterText('Hourly rate (USD)', '85');
  await enterText('Material 1', 'Plywood sheet');
  await enterText('Quantity', '3');
  await enterText('Unit cost (USD)', '12.50');
}
