import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { AppRoot } from './src/AppRoot';
import { createDeviceServices } from './src/device/createDeviceServices';

const services = createDeviceServices();

function PhoneApp(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(PhoneApp);
