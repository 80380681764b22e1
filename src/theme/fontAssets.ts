import Feather from '@expo/vector-icons/Feather';

import { fontFamilies } from './tokens';

export const fontAssets = {
  ...Feather.font,
  [fontFamilies.regular]: require('../../assets/fonts/Inter-Regular.ttf'),
  [fontFamilies.semibold]: require('../../assets/fonts/Inter-SemiBold.ttf'),
  [fontFamilies.bold]: require('../../assets/fonts/Inter-Bold.ttf'),
};
