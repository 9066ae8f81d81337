import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { AppRoot } from './src/AppRoot';
import { createDeviceServices } from './src/device/createDeviceServices';
import { watchUncaughtErrors } from './src/device/uncaughtErrors';
import { logError } from './src/storage/errorLog';

const services = createDeviceServices();
watchUncaughtErrors((error) => logError(services, 'uncaught', error));

function PhoneApp(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(PhoneApp);
