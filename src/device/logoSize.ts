import { MAX_LOGO_SIZE_PIXELS } from '@/domain/limits';

interface ImageSize {
  width: number;
  height: number;
}

/** Scales down, never up, to fit MAX_LOGO_SIZE_PIXELS. Both results are integers of at least 1. */
export function calculateLogoSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_LOGO_SIZE_PIXELS / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
