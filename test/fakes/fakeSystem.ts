import type { Clock, DeviceLocale, HapticsService, IdGenerator, LinkService } from '@/device/system';

export interface FakeClock extends Clock {
  setNow(instant: Date): void;
}

/** Stands still at 2027-03-18 10:00 local time until `setNow`. */
export function createFakeClock(): FakeClock {
  let now = new Date(2027, 2, 18, 10);
  return {
    getNow: () => new Date(now),
    setNow(instant) {
      now = instant;
    },
  };
}

/** Returns valid UUIDs that count up from 1. */
export function createFakeIds(): IdGenerator {
  let idCount = 0;
  return {
    createId() {
      idCount += 1;
      return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
    },
  };
}

export function createFakeLocale(): DeviceLocale {
  return {
    languageTag: 'en-US',
    languageCode: 'en',
    regionCode: 'US',
    currencyCode: 'USD',
    decimalSeparator: '.',
    uses24HourClock: false,
  };
}

export interface FakeLinks extends LinkService {
  openedUrls: string[];
  openSettingsCount: number;
  failsOnOpenUrl: boolean;
}

export function createFakeLinks(): FakeLinks {
  const links: FakeLinks = {
    openedUrls: [],
    openSettingsCount: 0,
    failsOnOpenUrl: false,
    async openUrl(url) {
      if (links.failsOnOpenUrl) throw new Error(`No app handles ${url}`);
      links.openedUrls.push(url);
    },
    async openSettings() {
      links.openSettingsCount += 1;
    },
  };
  return links;
}

export interface FakeHaptics extends HapticsService {
  playedKinds: string[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedKinds: string[] = [];
  return {
    playedKinds,
    playFeedback(kind) {
      playedKinds.push(kind);
    },
  };
}
