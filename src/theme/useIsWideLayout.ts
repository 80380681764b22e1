import { useWindowDimensions } from 'react-native';

import { sizes } from './tokens';

export function useIsWideLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= sizes.wideLayoutWidth && height >= sizes.wideLayoutHeight;
}
