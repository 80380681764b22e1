import type { DeviceRegion } from '@/domain/company';
import type { DecimalSeparator } from '@/domain/decimal';

export interface Clock {
  getNow(): Date;
}

export interface IdGenerator {
  createId(): string;
}

export interface DeviceLocale extends DeviceRegion {
  /** A BCP 47 tag for Intl, such as "en-US". */
  languageTag: string;
  decimalSeparator: DecimalSeparator;
  uses24HourClock: boolean;
}

export interface LinkService {
  /** Rejects if no app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

export interface HapticsService {
  playFeedback(kind: 'selection' | 'success' | 'dragStart'): void;
}
