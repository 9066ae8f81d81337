import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { interruptRestore } from '../../../test/scenarios/interruptRestore';
import { pressButton } from '../../../test/userActions';

const TITLE = 'The restore did not finish';

it('is on the job list after an interrupted restore and a relaunch', async () => {
  const { services } = await interruptRestore();

  await renderApp({ services });

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

it('disappears on Dismiss', async () => {
  const { services } = await interruptRestore();
  await renderApp({ services });

  await pressButton('Dismiss');

  await waitFor(() => expect(screen.queryByText(TITLE)).not.toBeOnTheScreen());
});
