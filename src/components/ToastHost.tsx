import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { MAX_BAR_FONT_SCALE, MaxFontScaleContext } from '@/theme/fontScale';
import { spacing } from '@/theme/tokens';

import { ToastCard, type ToastCardProps } from './ToastCard';

function renderToast({ isVisible, hide, props }: ToastConfigParams<Omit<ToastCardProps, 'onHide'>>) {
  // The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
  return isVisible ? <ToastCard {...props} onHide={hide} /> : null;
}

const toastConfig: ToastConfig = { success: renderToast, error: renderToast };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <Toast config={toastConfig} topOffset={insets.top + spacing.sm} />
    </MaxFontScaleContext>
  );
}
