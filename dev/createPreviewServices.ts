import type { DeviceServices } from '@/device/DeviceServices';
import { Asset } from 'expo-asset';
import { clear } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';
import { z } from 'zod/v3';

import { version } from '../package.json';
import { loadDataset } from './datasets/loadDataset';
import { injectFaults } from './injectFaults';
import { createBrowserDatabaseFile } from './standIns/browserDatabaseFile';
import { BrowserDatePicker } from './standIns/BrowserDatePicker';
import { browserFiles } from './standIns/browserFiles';
import { BrowserHtmlPreview } from './standIns/BrowserHtmlPreview';
import { browserPdf } from './standIns/browserPdf';
import { browserPhotos } from './standIns/browserPhotos';
import { browserSharing } from './standIns/browserSharing';
import { browserLinks, createShiftedClock, getBrowserLocale } from './standIns/browserSystem';

const datasetNameSchema = z.enum(['empty', 'sample', 'large', 'longest']);

/** Creates the browser stand-ins, with the data and faults that the page's query parameters select. */
export async function createPreviewServices(): Promise<DeviceServices> {
  const url = new URL(location.href);
  const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(wasmAsset).uri });
  const databaseFile = createBrowserDatabaseFile(sqlJs);
  const services: DeviceServices = {
    databaseFile,
    files: browserFiles,
    pdf: browserPdf,
    sharing: browserSharing,
    photos: browserPhotos,
    links: browserLinks,
    haptics: { playFeedback: () => {} },
    clock: createShiftedClock(url.searchParams.get('now')),
    ids: { createId: () => crypto.randomUUID() },
    locale: getBrowserLocale(),
    appVersion: version,
    DatePicker: BrowserDatePicker,
    HtmlPreview: BrowserHtmlPreview,
  };

  if (url.searchParams.has('dataset')) {
    const datasetName = datasetNameSchema.parse(url.searchParams.get('dataset'));
    await clear();
    if (datasetName !== 'empty')
      await databaseFile.runWithSingleSave(() => loadDataset(datasetName, services));
    // Without the parameter, a reload keeps the changes made since.
    url.searchParams.delete('dataset');
    history.replaceState(null, '', url);
  }

  return injectFaults(services, url.searchParams);
}
