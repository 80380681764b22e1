import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { calculateLogoSize } from '../logoSize';
import type { PhotoService } from '../photos';

/** Always re-encodes, because the iOS picker can return HEIC. PNG keeps the transparency. */
async function encodeLogo(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker can report a size of 0, so a first render measures the image.
  let image = await context.renderAsync();
  try {
    const size = calculateLogoSize(image);
    if (size.width !== image.width || size.height !== image.height) {
      const originalImage = image;
      image = await context.resize(size).renderAsync();
      originalImage.release();
    }
    const { base64 } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
    if (!base64) throw new Error(`saveAsync returned no base64 for ${uri}`);
    return base64;
  } finally {
    // A decoded photo takes tens of megabytes that the JavaScript garbage collector does not count.
    image.release();
    context.release();
  }
}

export const expoPhotos: PhotoService = {
  async pickLogo() {
    // Android's picker needs no permission, and Android 12 and older would deny one that the manifest lacks.
    if (Platform.OS === 'ios') {
      const { granted } = await requestMediaLibraryPermissionsAsync();
      if (!granted) return { status: 'denied' };
    }
    const result = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    const asset = result.assets?.[0];
    return asset ? { status: 'picked', pngBase64: await encodeLogo(asset.uri) } : { status: 'cancelled' };
  },

  async takePendingLogo() {
    const result = await getPendingResultAsync();
    if (result && 'code' in result) throw new Error(`Image picker error ${result.code}: ${result.message}`);
    const asset = result?.assets?.[0];
    return asset ? encodeLogo(asset.uri) : null;
  },
};
