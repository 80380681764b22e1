import type { Clock, DeviceLocale, LinkService } from '@/device/system';
import { parseISO } from 'date-fns/parseISO';

/** A browser reports no currency. Other regions get the app's default. */
const CURRENCY_BY_REGION: Record<string, string> = {
  US: 'USD',
  GB: 'GBP',
  CA: 'CAD',
  AU: 'AUD',
  DE: 'EUR',
  FR: 'EUR',
  ES: 'EUR',
  JP: 'JPY',
};

/** Returns a running clock that starts at `startTime` (ISO 8601, local without an offset), or now if null. */
export function createShiftedClock(startTime: string | null): Clock {
  const offsetMilliseconds = startTime === null ? 0 : parseISO(startTime).getTime() - Date.now();
  if (Number.isNaN(offsetMilliseconds)) throw new Error(`startTime ${startTime} is not an ISO 8601 date`);
  return { getNow: () => new Date(Date.now() + offsetMilliseconds) };
}

export function getBrowserLocale(): DeviceLocale {
  const { locale: languageTag, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  const { language, region = '' } = new Intl.Locale(languageTag).maximize();
  return {
    languageTag,
    languageCode: language,
    regionCode: region,
    currencyCode: CURRENCY_BY_REGION[region] ?? null,
    decimalSeparator: (1.5).toLocaleString(languageTag).includes(',') ? ',' : '.',
    uses24HourClock: !hour12,
  };
}

export const browserLinks: LinkService = {
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  async openSettings() {
    console.info('A phone opens the system settings here.');
  },
};
