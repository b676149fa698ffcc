import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import Icon from '../../../components/Icon';
import ReauthenticatedSheet from '../../../components/pin/ReauthenticatedSheet';
import SectionTitle from '../../../components/SectionTitle';
import SwitchRow from '../../../components/SwitchRow';
import {BIOMETRIC_ICONS} from '../../../config/modules';
import {ROUTES} from '../../../config/routes';
import {useToast} from '../../../hooks/useToast';
import {
  disableBiometrics,
  enableBiometrics,
  selectAllowedBiometricType,
  selectCanUseBiometrics,
} from '../../../redux/biometricThunks';
import {selectPolicy} from '../../../redux/serverProfileSlice';
import {BUTTON_HEIGHT} from '../../../theme/tokens';
import SettingsRow from './SettingsRow';

const describeLockTimeout = (t, seconds) => {
  if (seconds === 0) {
    return t('settings.lockTimeout.immediately');
  }
  return seconds % 60 === 0
    ? t('settings.lockTimeout.minutes', {minutes: seconds / 60})
    : t('settings.lockTimeout.seconds', {seconds});
};

const SecuritySection = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {showError} = useToast();
  const {lockTimeoutSec} = useSelector(selectPolicy);
  const biometricType = useSelector(selectAllowedBiometricType);
  const isBiometricEnabled = useSelector(selectCanUseBiometrics);
  const [isCheckingPin, setIsCheckingPin] = useState(false);

  const changeBiometrics = thunk =>
    dispatch(thunk).catch(() =>
      showError({serverMessage: t('auth.biometrics.failed')}),
    );

  const enableAfterPin = () => {
    setIsCheckingPin(false);
    changeBiometrics(enableBiometrics());
  };

  return (
    <>
      <SectionTitle>{t('settings.security')}</SectionTitle>
      <Card isList>
        <SettingsRow
          icon="keypad-outline"
          title={t('settings.changePin')}
          trailingIcon="chevron-forward"
          onPress={() => navigation.navigate(ROUTES.changePin)}
        />
        <Divider />
        {biometricType && (
          <>
            <SwitchRow
              leading={
                <Icon name={BIOMETRIC_ICONS[biometricType]} color="secondary" />
              }
              title={t(`auth.biometrics.unlock.${biometricType}`)}
              value={isBiometricEnabled}
              onChange={isOn =>
                isOn
                  ? setIsCheckingPin(true)
                  : changeBiometrics(disableBiometrics())
              }
              style={styles.switchRow}
            />
            <Divider />
          </>
        )}
        <SettingsRow
          icon="timer-outline"
          title={t('settings.autoLock')}
          subtitle={t('settings.setByOrganization')}
          value={describeLockTimeout(t, lockTimeoutSec)}
        />
      </Card>
      {isCheckingPin && (
        <ReauthenticatedSheet
          isPinOnly
          onVerified={enableAfterPin}
          onClose={() => setIsCheckingPin(false)}
        />
      )}
    </>
  );
};

export default SecuritySection;

const styles = StyleSheet.create({switchRow: {minHeight: BUTTON_HEIGHT}});
