import {useTranslation} from 'react-i18next';
import Button from './Button';
import Screen from './Screen';
import StatePanel from './StatePanel';

/** A failure outside any navigator. `textKey` names a title and a message. */
const FailureScreen = ({textKey, onRetry}) => {
  const {t} = useTranslation();
  return (
    <Screen>
      <StatePanel
        icon="alert-circle-outline"
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}>
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      </StatePanel>
    </Screen>
  );
};

export default FailureScreen;
