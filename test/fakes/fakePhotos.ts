import type { PhotoService } from '@/device/photos';

/** A 1 × 1 PNG. */
const PIXEL_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

export interface FakePhotos extends PhotoService {
  outcome: 'picked' | 'cancelled' | 'denied' | 'failed' | 'pending';
  /** The logo that `pickLogo` returns. */
  pngBase64: string;
  /** The logo that `takePendingLogo` returns once. */
  pendingLogoBase64: string | null;
}

export function createFakePhotos(): FakePhotos {
  const photos: FakePhotos = {
    outcome: 'picked',
    pngBase64: PIXEL_PNG_BASE64,
    pendingLogoBase64: null,

    async pickLogo() {
      if (photos.outcome === 'failed') throw new Error('The image could not be decoded');
      if (photos.outcome === 'pending') return new Promise(() => {});
      if (photos.outcome === 'picked') return { status: 'picked', pngBase64: photos.pngBase64 };
      return { status: photos.outcome };
    },

    async takePendingLogo() {
      const { pendingLogoBase64 } = photos;
      photos.pendingLogoBase64 = null;
      return pendingLogoBase64;
    },
  };
  return photos;
}
