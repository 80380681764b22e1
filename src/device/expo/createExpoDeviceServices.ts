import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import appConfig from '../../../app.json';
import type { DeviceServices } from '../DeviceServices';
import { AndroidDatePicker } from './AndroidDatePicker';
import { createExpoDatabaseFile } from './expoDatabaseFile';
import { createExpoFiles } from './expoFiles';
import { createExpoPdf } from './expoPdf';
import { expoPhotos } from './expoPhotos';
import { createExportCache } from './exportCache';
import { createExpoSharing } from './expoSharing';
import { expoHaptics, expoLinks, getDeviceLocale } from './expoSystem';
import { IosDatePicker } from './IosDatePicker';
import { WebViewHtmlPreview } from './WebViewHtmlPreview';

export function createExpoDeviceServices(): DeviceServices {
  const exportCache = createExportCache();
  return {
    databaseFile: createExpoDatabaseFile(exportCache),
    files: createExpoFiles(exportCache),
    pdf: createExpoPdf(exportCache),
    sharing: createExpoSharing(),
    photos: expoPhotos,
    links: expoLinks,
    haptics: expoHaptics,
    clock: { getNow: () => new Date() },
    ids: { createId: () => randomUUID() },
    locale: getDeviceLocale(),
    appVersion: appConfig.expo.version,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    HtmlPreview: WebViewHtmlPreview,
  };
}
