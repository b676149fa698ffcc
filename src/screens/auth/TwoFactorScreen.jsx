import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {requestNewCode} from '../../api/authApi';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ErrorNotice from '../../components/ErrorNotice';
import IconTile from '../../components/IconTile';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScrollContent from '../../components/ScrollContent';
import Typography from '../../components/Typography';
import {
  MAX_TWO_FACTOR_ATTEMPTS,
  RESEND_COOLDOWN_SEC,
  TWO_FACTOR_CODE_LENGTH,
} from '../../config/limits';
import {useAsyncTask} from '../../hooks/useAsyncTask';
import {useServices} from '../../hooks/useServices';
import {useToast} from '../../hooks/useToast';
import {sessionEnded} from '../../redux/sessionSlice';
import {verifyTwoFactorCode} from '../../redux/sessionThunks';
import {SPACING} from '../../theme/tokens';
import {extractDigits} from '../../utils/text';
import TwoFactorCodeField from './TwoFactorCodeField';
import {useCooldown} from './useCooldown';

const TwoFactorScreen = ({navigation, route}) => {
  const {challengeId, method, destination} = route.params;
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {apiClient} = useServices();
  const {showSuccess} = useToast();
  const cooldown = useCooldown(RESEND_COOLDOWN_SEC);
  const [code, setCode] = useState('');
  const wrongCodeCountRef = useRef(0);
  const isSms = method !== 'authenticator';

  const returnToSignIn = reason => {
    dispatch(sessionEnded(reason));
    navigation.goBack();
  };

  const handleFailure = error => {
    if (error.code === 'invalid_code') {
      wrongCodeCountRef.current += 1;
      setCode('');
    }
    if (
      wrongCodeCountRef.current >= MAX_TWO_FACTOR_ATTEMPTS ||
      error.remainingAttempts === 0
    ) {
      returnToSignIn('twoFactorAttempts');
    } else if (error.status === 410) {
      returnToSignIn('challengeExpired');
    } else {
      throw error;
    }
  };

  const verifyTask = useAsyncTask(digits =>
    dispatch(verifyTwoFactorCode(challengeId, digits)).catch(handleFailure),
  );

  const resendTask = useAsyncTask(() =>
    requestNewCode(apiClient, challengeId).then(() => {
      cooldown.restart();
      showSuccess(t('auth.twoFactor.resent'));
    }, handleFailure),
  );

  const changeCode = text => {
    const digits = extractDigits(text).slice(0, TWO_FACTOR_CODE_LENGTH);
    if (!verifyTask.isRunning && digits !== code) {
      setCode(digits);
      if (digits.length === TWO_FACTOR_CODE_LENGTH) {
        verifyTask.run(digits);
      }
    }
  };

  return (
    <Screen>
      <ScreenHeader title={t('auth.twoFactor.title')} />
      <ScrollContent>
        <Card style={styles.card}>
          <View style={styles.intro}>
            <IconTile
              isRound
              size={56}
              icon={isSms ? 'chatbox-ellipses-outline' : 'key-outline'}
            />
            <Typography role="heading" variant="title" isCentered>
              {t('auth.twoFactor.heading')}
            </Typography>
            <Typography color="secondary" isCentered>
              {t(isSms ? 'auth.twoFactor.sms' : 'auth.twoFactor.authenticator')}
            </Typography>
            {destination ? (
              <Typography variant="bodyStrong">{destination}</Typography>
            ) : null}
          </View>
          <TwoFactorCodeField value={code} onChangeText={changeCode} />
          <ErrorNotice error={verifyTask.error ?? resendTask.error} />
          {code.length === TWO_FACTOR_CODE_LENGTH && (
            <Button
              label={t('common.retry')}
              isLoading={verifyTask.isRunning}
              onPress={() => verifyTask.run(code)}
            />
          )}
          {isSms && cooldown.remainingSec > 0 && (
            <Typography color="secondary" isCentered>
              {t('auth.twoFactor.resendIn', {seconds: cooldown.remainingSec})}
            </Typography>
          )}
          {isSms && cooldown.remainingSec === 0 && (
            <Button
              variant="link"
              label={t('auth.twoFactor.resend')}
              isLoading={resendTask.isRunning}
              onPress={resendTask.run}
            />
          )}
        </Card>
      </ScrollContent>
    </Screen>
  );
};

export default TwoFactorScreen;

const styles = StyleSheet.create({
  card: {gap: SPACING.xl, marginTop: SPACING.md, paddingVertical: SPACING.xxl},
  intro: {alignItems: 'center', gap: SPACING.sm},
});
