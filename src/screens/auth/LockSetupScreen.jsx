import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import Button from '../../components/Button';
import NewPinSteps from '../../components/pin/NewPinSteps';
import {selectAllowedBiometricType} from '../../redux/biometricThunks';
import {lockSetupFinished} from '../../redux/sessionSlice';
import {endSession} from '../../redux/sessionThunks';
import BiometricOffer from './BiometricOffer';

const LockSetupScreen = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const biometricType = useSelector(selectAllowedBiometricType);
  const [offeredType, setOfferedType] = useState(null);
  const finishSetup = () => dispatch(lockSetupFinished());

  if (offeredType) {
    return (
      <BiometricOffer biometricType={offeredType} onFinished={finishSetup} />
    );
  }
  return (
    <NewPinSteps
      onStored={
        biometricType ? () => setOfferedType(biometricType) : finishSetup
      }
      footer={
        <Button
          variant="onHeader"
          label={t('common.cancel')}
          onPress={() => dispatch(endSession())}
        />
      }
    />
  );
};

export default LockSetupScreen;
