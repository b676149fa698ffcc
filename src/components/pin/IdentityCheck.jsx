import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {BIOMETRIC_ICONS} from '../../config/modules';
import {
  selectCanUseBiometrics,
  verifyBiometrics,
} from '../../redux/biometricThunks';
import {selectLock} from '../../redux/lockSlice';
import {verifyPin} from '../../redux/lockThunks';
import PinEntry from './PinEntry';

/** Verifies the user with biometrics first, unless `isPinOnly`, and otherwise with the PIN. */
const IdentityCheck = ({isOnHeader, isPinOnly, onVerified}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {isAppActive, biometricType, isBiometricInvalidated} =
    useSelector(selectLock);
  const canUseBiometrics = useSelector(selectCanUseBiometrics) && !isPinOnly;
  const [remainingAttempts, setRemainingAttempts] = useState(null);
  const hasPromptedRef = useRef(false);

  // A result that arrives after the check was closed, by a conflict or by the lock, starts nothing.
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  const reportVerified = () => isMountedRef.current && onVerified?.();

  const promptBiometrics = async () => {
    if (
      await dispatch(
        verifyBiometrics({
          title: t('auth.pin.reauthenticate'),
          cancelLabel: t('auth.biometrics.usePin'),
        }),
      )
    ) {
      reportVerified();
    }
  };

  // The prompt itself changes the app state, so it opens by itself only once.
  const promptOnce = useEffectEvent(() => {
    if (!hasPromptedRef.current) {
      hasPromptedRef.current = true;
      promptBiometrics();
    }
  });
  useEffect(() => {
    if (canUseBiometrics && isAppActive) {
      promptOnce();
    }
  }, [canUseBiometrics, isAppActive]);

  const checkPin = async pin => {
    const result = await dispatch(verifyPin(pin));
    if (result.isCorrect) {
      reportVerified();
    } else {
      setRemainingAttempts(result.remainingAttempts);
    }
  };

  const wrongPinText =
    remainingAttempts > 0 &&
    `${t('auth.pin.wrong')} ${t('errors.attemptsLeft', {count: remainingAttempts})}`;
  return (
    <PinEntry
      isOnHeader={isOnHeader}
      problem={
        wrongPinText ||
        (isBiometricInvalidated ? t('auth.biometrics.invalidated') : '')
      }
      cornerKey={
        canUseBiometrics && {
          icon: BIOMETRIC_ICONS[biometricType],
          label: t(`auth.biometrics.unlock.${biometricType}`),
          onPress: promptBiometrics,
        }
      }
      onComplete={checkPin}
    />
  );
};

export default IdentityCheck;
