import { App } from '@/App';
import { registerRootComponent } from 'expo';
import { use } from 'react';

import { createPreviewServices } from './createPreviewServices';
import './preview.css';

const servicesPromise = createPreviewServices();

function Preview() {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(Preview);
