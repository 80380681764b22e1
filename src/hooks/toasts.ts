import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

interface ToastAction {
  label: string;
  onPress: () => void;
}

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

function showToast(message: string, isError: boolean, action?: ToastAction): void {
  Toast.show({
    type: isError ? 'error' : 'success',
    visibilityTime: isError || action ? LONG_DURATION_MS : SHORT_DURATION_MS,
    props: { message, isError, action },
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message: string, action?: ToastAction): void {
  showToast(message, false, action);
}

export function showErrorToast(message: string): void {
  showToast(message, true);
}

export function hideToast(): void {
  Toast.hide();
}
