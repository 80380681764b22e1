import type { ComponentType } from 'react';

import type { DatabaseFileService } from './database';
import type { FileService } from './files';
import type { PdfService } from './pdf';
import type { PhotoService } from './photos';
import type { SharingService } from './sharing';
import type { Clock, DeviceLocale, HapticsService, IdGenerator, LinkService } from './system';
import type { DatePickerProps, HtmlPreviewProps } from './views';

/** Everything that the app needs from the device. The entry point passes an implementation to App. */
export interface DeviceServices {
  databaseFile: DatabaseFileService;
  files: FileService;
  pdf: PdfService;
  sharing: SharingService;
  photos: PhotoService;
  links: LinkService;
  haptics: HapticsService;
  clock: Clock;
  ids: IdGenerator;
  locale: DeviceLocale;
  appVersion: string;
  DatePicker: ComponentType<DatePickerProps>;
  HtmlPreview: ComponentType<HtmlPreviewProps>;
}
