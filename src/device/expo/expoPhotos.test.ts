import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { expoPhotos } from './expoPhotos';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));

const PICKER_RESULT = { canceled: false, assets: [{ uri: 'file:///logo.heic', width: 0, height: 0 }] };

/** Saving returns the format and size in place of base64, such as "png:600x450". */
function mockSourceImage(width, height) {
  let size = { width, height };
  const context = {
    images: [],
    release: jest.fn(),
    resize: jest.fn((newSize) => {
      size = newSize;
      return context;
    }),
    async renderAsync() {
      const image = {
        ...size,
        release: jest.fn(),
        saveAsync: async ({ format, base64 }) => ({
          base64: base64 && `${format}:${image.width}x${image.height}`,
        }),
      };
      context.images.push(image);
      return image;
    },
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

beforeEach(() => {
  jest.resetAllMocks();
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
  mockSourceImage(200, 100);
});

describe('pickLogo', () => {
  it('offers images without the system editor', async () => {
    await expoPhotos.pickLogo();

    expect(launchImageLibraryAsync).toHaveBeenCalledWith({ mediaTypes: ['images'] });
  });

  it('re-encodes a small image as PNG without resizing it', async () => {
    const context = mockSourceImage(600, 100);

    expect(await expoPhotos.pickLogo()).toEqual({ status: 'picked', pngBase64: 'png:600x100' });
    expect(context.resize).not.toHaveBeenCalled();
  });

  it('scales a large image down to 600 pixels', async () => {
    mockSourceImage(4000, 3000);

    expect(await expoPhotos.pickLogo()).toEqual({ status: 'picked', pngBase64: 'png:600x450' });
  });

  it('releases the context and both rendered images once', async () => {
    const context = mockSourceImage(4000, 3000);

    await expoPhotos.pickLogo();

    expect([context, ...context.images].map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
  });

  it('reports a cancelled picker', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await expoPhotos.pickLogo()).toEqual({ status: 'cancelled' });
  });

  it('reports a denied permission on iOS, and needs no permission on Android', async () => {
    requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

    const { status } = await expoPhotos.pickLogo();

    expect(status).toBe({ ios: 'denied', android: 'picked' }[Platform.OS]);
  });
});

describe('takePendingLogo', () => {
  it('encodes the image that was picked while the activity was destroyed', async () => {
    getPendingResultAsync.mockResolvedValue(PICKER_RESULT);

    expect(await expoPhotos.takePendingLogo()).toBe('png:200x100');
  });

  it.each([null, { canceled: true, assets: null }])('returns null for the result %j', async (result) => {
    getPendingResultAsync.mockResolvedValue(result);

    expect(await expoPhotos.takePendingLogo()).toBeNull();
  });

  it('rejects when the pending result is an error', async () => {
    getPendingResultAsync.mockResolvedValue({ code: 'ERR_READ', message: 'Unreadable' });

    await expect(expoPhotos.takePendingLogo()).rejects.toThrow('ERR_READ: Unreadable');
  });
});
