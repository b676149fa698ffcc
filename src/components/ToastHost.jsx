import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {SPACING} from '../theme/tokens';
import ToastCard from './ToastCard';

const renderToast = toastProps => <ToastCard {...toastProps} />;
const TOAST_CONFIG = {
  success: renderToast,
  error: renderToast,
  info: renderToast,
};

const ToastHost = () => (
  <Toast
    config={TOAST_CONFIG}
    topOffset={useSafeAreaInsets().top + SPACING.xs}
  />
);

export default ToastHost;
