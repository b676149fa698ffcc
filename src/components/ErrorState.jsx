import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useErrorText} from '../hooks/useErrorText';
import Button from './Button';
import StatePanel from './StatePanel';

const ICONS = {
  unreachable: 'cloud-offline-outline',
  certificate_untrusted: 'shield-outline',
  forbidden: 'lock-closed-outline',
  not_found: 'document-outline',
};

const ErrorState = ({error, onRetry}) => {
  const {t} = useTranslation();
  const {title, message} = useErrorText()(error);
  useAnnouncement(title);
  return (
    <StatePanel
      icon={ICONS[error.code] ?? 'alert-circle-outline'}
      title={title}
      message={message}>
      <Button
        variant="secondary"
        icon="refresh"
        label={t('common.retry')}
        onPress={onRetry}
      />
    </StatePanel>
  );
};

export default ErrorState;
