import { render, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { ServicesContext } from '../../services/ServicesContext';
import { TaskProgressBar } from './TaskProgressBar';

function renderProgressBar() {
  const services = createFakeServices();
  const releaseLock = jest.fn();
  const keepScreenAwake = jest
    .spyOn(services.system, 'keepScreenAwake')
    .mockReturnValue(releaseLock);
  render(
    <ServicesContext value={services}>
      <TaskProgressBar label="Working" fraction={0.5} />
    </ServicesContext>,
  );
  return { keepScreenAwake, releaseLock };
}

it('acquires a wake lock on mount', () => {
  const { keepScreenAwake } = renderProgressBar();

  expect(keepScreenAwake).toHaveBeenCalledTimes(1);
});

it('releases the wake lock on unmount', () => {
  const { releaseLock } = renderProgressBar();

  screen.unmount();

  expect(releaseLock).toHaveBeenCalledTimes(1);
});
