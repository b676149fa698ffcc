import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import FormTextField from '../../components/FormTextField';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import {ROUTES} from '../../config/routes';
import {useAsyncTask} from '../../hooks/useAsyncTask';
import {endReasonDismissed, selectEndReason} from '../../redux/sessionSlice';
import {signIn} from '../../redux/sessionThunks';
import {isBlank, normalizeText} from '../../utils/text';

const SignInForm = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const endReason = useSelector(selectEndReason);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const {control, handleSubmit, setFocus, resetField} = useForm({
    defaultValues: {userId: '', password: ''},
  });

  const signInTask = useAsyncTask(async ({userId, password}) => {
    dispatch(endReasonDismissed());
    const challenge = await dispatch(
      signIn({userId: normalizeText(userId), password}),
    );
    if (challenge) {
      resetField('password');
      navigation.navigate(ROUTES.twoFactor, challenge);
    }
  });
  const submitForm = handleSubmit(signInTask.run);

  return (
    <>
      {endReason && (
        <Notice tone="warning" message={t(`auth.endReasons.${endReason}`)} />
      )}
      <ErrorNotice error={signInTask.error} />
      <FormTextField
        control={control}
        name="userId"
        rules={{
          validate: value => !isBlank(value) || t('auth.signIn.userIdRequired'),
        }}
        label={t('auth.signIn.userId')}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        rules={{required: t('auth.signIn.passwordRequired')}}
        label={t('auth.signIn.password')}
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
        trailing={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            size={22}
            label={t(
              isPasswordVisible
                ? 'auth.signIn.hidePassword'
                : 'auth.signIn.showPassword',
            )}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      <Button
        label={t(
          signInTask.error?.code === 'unreachable'
            ? 'common.retry'
            : 'auth.signIn.submit',
        )}
        isLoading={signInTask.isRunning}
        onPress={submitForm}
      />
    </>
  );
};

export default SignInForm;
