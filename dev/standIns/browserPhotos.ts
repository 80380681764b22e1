import { calculateLogoSize } from '@/device/logoSize';
import type { PhotoService } from '@/device/photos';

import { chooseFile } from './chooseFile';

export const browserPhotos: PhotoService = {
  async pickLogo() {
    const file = await chooseFile('image/*');
    if (!file) return { status: 'cancelled' };
    const image = await createImageBitmap(file);
    const canvas = Object.assign(document.createElement('canvas'), calculateLogoSize(image));
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
    return { status: 'picked', pngBase64: canvas.toDataURL().replace('data:image/png;base64,', '') };
  },
  takePendingLogo: async () => null,
};
