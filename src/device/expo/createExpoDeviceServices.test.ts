import { Platform } from 'react-native';

import { AndroidDatePicker } from './AndroidDatePicker';
import { createExpoDeviceServices } from './createExpoDeviceServices';
import { IosDatePicker } from './IosDatePicker';
import { version } from '../../../package.json';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-webview', () => ({}));

it('selects the date picker of the platform', () => {
  const expectedPicker = { ios: IosDatePicker, android: AndroidDatePicker }[Platform.OS];

  expect(createExpoDeviceServices().DatePicker).toBe(expectedPicker);
});

it('reports the same version as package.json', () => {
  expect(createExpoDeviceServices().appVersion).toBe(version);
});
