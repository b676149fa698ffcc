import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {HEADER_HEIGHT, SPACING} from '../theme/tokens';
import ToastCard from './ToastCard';

const renderToast = toastProps => <ToastCard {...toastProps} />;
const TOAST_CONFIG = {
  success: renderToast,
  error: renderToast,
  info: renderToast,
};

/** Toasts show below the header, where they do not cover Back. */
const ToastHost = () => (
  <Toast
    config={TOAST_CONFIG}
    topOffset={useSafeAreaInsets().top + HEADER_HEIGHT + SPACING.sm}
  />
);

export default ToastHost;
