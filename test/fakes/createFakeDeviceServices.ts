import { Platform } from 'react-native';
import initSqlJs from 'sql.js';

import type { DeviceServices } from '@/device/DeviceServices';

import { createFakeDatabaseFile } from './fakeDatabaseFile';
import { FakeDatePicker } from './FakeDatePicker';
import { createFakeFiles } from './fakeFiles';
import { FakeHtmlPreview } from './FakeHtmlPreview';
import { createFakePdf } from './fakePdf';
import { createFakePhotos } from './fakePhotos';
import { createFakeSharing } from './fakeSharing';
import {
  createFakeClock,
  createFakeHaptics,
  createFakeIds,
  createFakeLinks,
  createFakeLocale,
} from './fakeSystem';

/** Call this before `jest.useFakeTimers`, because sql.js needs real timers to load. */
export async function createFakeDeviceServices<Overrides extends Partial<DeviceServices>>(
  overrides?: Overrides,
) {
  const services = {
    databaseFile: createFakeDatabaseFile(await initSqlJs()),
    files: createFakeFiles(Platform.OS),
    pdf: createFakePdf(Platform.OS),
    sharing: createFakeSharing(),
    photos: createFakePhotos(),
    links: createFakeLinks(),
    haptics: createFakeHaptics(),
    clock: createFakeClock(),
    ids: createFakeIds(),
    locale: createFakeLocale(),
    appVersion: '1.0.0',
    DatePicker: FakeDatePicker,
    HtmlPreview: FakeHtmlPreview,
  } satisfies DeviceServices;
  return { ...services, ...overrides };
}
