import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import type { DeviceLocale, HapticsService, LinkService } from '../system';

export function getDeviceLocale(): DeviceLocale {
  const [{ languageTag, languageCode, regionCode, currencyCode, decimalSeparator }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return {
    languageTag,
    languageCode,
    regionCode,
    currencyCode,
    decimalSeparator: decimalSeparator === ',' ? ',' : '.',
    uses24HourClock: uses24hourClock === true,
  };
}

export const expoLinks: LinkService = {
  // `canOpenURL` is not consulted: it returns false for any scheme that the manifest does not declare.
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};

const FEEDBACK_PLAYERS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  dragStart: () => impactAsync(ImpactFeedbackStyle.Medium),
};

export const expoHaptics: HapticsService = {
  playFeedback(kind) {
    // Missing feedback is no reason to interrupt the user.
    FEEDBACK_PLAYERS[kind]().catch((error: unknown) => console.warn(`Haptic feedback ${kind} failed`, error));
  },
};
