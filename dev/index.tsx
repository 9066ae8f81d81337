import '@expo/metro-runtime';

import './preview/preview.css';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { AppRoot } from '../src/AppRoot';
import { ControlPanel } from './preview/controls/ControlPanel';
import { createPreviewServices } from './preview/createPreviewServices';

const services = createPreviewServices();

function Preview(): ReactNode {
  return (
    <>
      <div className="phone" role="region" aria-label="Phone screen">
        <AppRoot services={services} />
      </div>
      <ControlPanel />
    </>
  );
}

registerRootComponent(Preview);
