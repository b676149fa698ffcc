import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import IdentityCheck from '../../../components/pin/IdentityCheck';
import NewPinSteps from '../../../components/pin/NewPinSteps';
import PinScreen from '../../../components/pin/PinScreen';
import {useToast} from '../../../hooks/useToast';

const ChangePinScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const [isVerified, setIsVerified] = useState(false);
  const cancelButton = (
    <Button
      variant="onHeader"
      label={t('common.cancel')}
      onPress={navigation.goBack}
    />
  );

  const finishChange = () => {
    navigation.goBack();
    showSuccess(t('settings.pinChanged'));
  };

  if (isVerified) {
    return <NewPinSteps footer={cancelButton} onStored={finishChange} />;
  }
  return (
    <PinScreen title={t('auth.pin.enterCurrent')} footer={cancelButton}>
      <IdentityCheck
        isOnHeader
        isPinOnly
        onVerified={() => setIsVerified(true)}
      />
    </PinScreen>
  );
};

export default ChangePinScreen;
