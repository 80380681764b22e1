import { useMemo } from 'react';

import { getCalendarDate } from '@/domain/calendar';
import type { CurrencyCode } from '@/domain/currency';
import { formatShortDate, formatTimestamp } from '@/domain/dateLabels';
import { formatMoney, formatNumber } from '@/domain/formatting';

import { useDeviceServices } from './useDeviceServices';

/** The domain's formatters, bound to the device's locale and clock. */
export function useFormatters() {
  const { locale, clock } = useDeviceServices();

  return useMemo(() => {
    const getToday = () => getCalendarDate(clock.getNow());
    return {
      decimalSeparator: locale.decimalSeparator,
      getToday,
      formatMoney: (amountMinor: number, currency: CurrencyCode) =>
        formatMoney(amountMinor, currency, locale.languageTag),
      formatNumber: (value: number) => formatNumber(value, locale.languageTag),
      formatPercent: (percent: number) => `${formatNumber(percent, locale.languageTag)}%`,
      formatDate: (calendarDate: string) => formatShortDate(calendarDate, getToday()),
      formatTimestamp: (timestamp: string) => formatTimestamp(timestamp, getToday(), locale.uses24HourClock),
    };
  }, [locale, clock]);
}
