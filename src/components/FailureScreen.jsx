import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Button from './Button';
import Screen from './Screen';
import ScrollContent from './ScrollContent';
import StatePanel from './StatePanel';
import ThemedStatusBar from './ThemedStatusBar';

/** A failure outside any navigator. `textKey` names a title and a message. */
const FailureScreen = ({textKey, onRetry}) => {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  return (
    <Screen>
      <ThemedStatusBar />
      <ScrollContent style={{marginTop: top}}>
        <StatePanel
          icon="alert-circle-outline"
          title={t(`${textKey}.title`)}
          message={t(`${textKey}.message`)}>
          <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
        </StatePanel>
      </ScrollContent>
    </Screen>
  );
};

export default FailureScreen;
