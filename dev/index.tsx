import { App } from '@/App';
import { registerRootComponent } from 'expo';
import { use } from 'react';

import { createPreviewServices } from './createPreviewServices';
import './preview.css';
import { simulateFontScale } from './simulateFontScale';

const fontScale = new URLSearchParams(location.search).get('fontScale');
if (fontScale) simulateFontScale(Number(fontScale));

const servicesPromise = createPreviewServices();

function Preview() {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(Preview);
