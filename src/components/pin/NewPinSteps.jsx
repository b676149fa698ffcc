import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../hooks/useServices';
import {findPinProblem} from '../../utils/pinRules';
import PinEntry from './PinEntry';
import PinScreen from './PinScreen';

/** Asks for a new PIN twice, stores it, and calls `onStored`. */
const NewPinSteps = ({footer, onStored}) => {
  const {t} = useTranslation();
  const {pinLock} = useServices();
  const [firstPin, setFirstPin] = useState(null);
  const [problem, setProblem] = useState(null);

  const receiveFirstPin = pin => {
    const pinProblem = findPinProblem(pin);
    setProblem(pinProblem);
    setFirstPin(pinProblem ? null : pin);
  };

  const receiveSecondPin = async pin => {
    if (pin === firstPin) {
      await pinLock.setPin(pin);
      onStored();
    } else {
      setProblem('mismatch');
      setFirstPin(null);
    }
  };

  return (
    <PinScreen
      title={t(firstPin ? 'auth.pin.confirm' : 'auth.pin.create')}
      subtitle={t('auth.pin.createHint')}
      footer={footer}>
      <PinEntry
        isOnHeader
        problem={problem ? t(`auth.pin.problems.${problem}`) : ''}
        onComplete={firstPin ? receiveSecondPin : receiveFirstPin}
      />
    </PinScreen>
  );
};

export default NewPinSteps;
