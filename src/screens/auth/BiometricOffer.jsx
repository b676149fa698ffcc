import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Notice from '../../components/Notice';
import PinScreen from '../../components/pin/PinScreen';
import {BIOMETRIC_ICONS} from '../../config/modules';
import {useAsyncTask} from '../../hooks/useAsyncTask';
import {enableBiometrics} from '../../redux/biometricThunks';
import {SPACING} from '../../theme/tokens';

const BiometricOffer = ({biometricType, onFinished}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const enableTask = useAsyncTask(async () => {
    await dispatch(enableBiometrics());
    onFinished();
  });
  return (
    <PinScreen
      illustration={
        <Icon
          name={BIOMETRIC_ICONS[biometricType]}
          size={88}
          color="onHeader"
        />
      }
      title={t(`auth.biometrics.unlock.${biometricType}`)}
      subtitle={t('auth.biometrics.offer')}>
      <View style={styles.actions}>
        {enableTask.error && (
          <Notice tone="danger" message={t('auth.biometrics.failed')} />
        )}
        <Button
          variant="primaryOnHeader"
          label={t('auth.biometrics.turnOn')}
          isLoading={enableTask.isRunning}
          onPress={enableTask.run}
        />
        <Button
          variant="onHeader"
          label={t('auth.biometrics.notNow')}
          onPress={onFinished}
        />
      </View>
    </PinScreen>
  );
};

export default BiometricOffer;

const styles = StyleSheet.create({
  actions: {alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.xxl},
});
