export type LogoPickResult =
  /** `pngBase64` is at most MAX_LOGO_SIZE_PIXELS on its longest side. */
  { status: 'picked'; pngBase64: string } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoService {
  pickLogo(): Promise<LogoPickResult>;
  /** Returns, as PNG base64, a logo that was picked while Android destroyed the activity; otherwise null. */
  takePendingLogo(): Promise<string | null>;
}
