import { selectionAsync } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import { expoHaptics, expoLinks, getDeviceLocale } from './expoSystem';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

it('reads the preferred locale and the clock format', () => {
  const swissLocale = {
    languageTag: 'fr-CH',
    languageCode: 'fr',
    regionCode: 'CH',
    currencyCode: 'CHF',
    decimalSeparator: ',',
  };
  getLocales.mockReturnValue([swissLocale, { languageTag: 'en-US' }]);
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);

  expect(getDeviceLocale()).toEqual({ ...swissLocale, uses24HourClock: true });
});

it.each([null, '٫'])('uses a decimal point when the separator is %s', (decimalSeparator) => {
  getLocales.mockReturnValue([{ languageTag: 'ar-EG', decimalSeparator }]);
  getCalendars.mockReturnValue([{ uses24hourClock: null }]);

  expect(getDeviceLocale().decimalSeparator).toBe('.');
});

it('rejects a URL that no app handles', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(expoLinks.openUrl('tel:5550100')).rejects.toThrow('No Activity found');
});

it('only logs a failure of haptic feedback', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  selectionAsync.mockRejectedValue(new Error('No vibrator'));

  expoHaptics.playFeedback('selection');
  await Promise.resolve();

  expect(warn).toHaveBeenCalledWith('Haptic feedback selection failed', new Error('No vibrator'));
});
