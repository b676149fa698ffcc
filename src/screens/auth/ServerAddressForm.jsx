import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useDispatch} from 'react-redux';
import {ApiError} from '../../api/ApiError';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import TextField from '../../components/TextField';
import Typography from '../../components/Typography';
import {useAsyncTask} from '../../hooks/useAsyncTask';
import {usePlatform} from '../../hooks/useServices';
import {connectToServer} from '../../redux/serverThunks';
import {parseServerAddress} from '../../utils/serverAddress';

const ServerAddressForm = ({address, onChangeAddress, onConnected}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {resolveOrganizationCode} = usePlatform();
  const connectTask = useAsyncTask(async () => {
    Keyboard.dismiss();
    const {baseUrl, errorCode} = parseServerAddress(
      address,
      resolveOrganizationCode,
    );
    if (errorCode) {
      throw new ApiError(errorCode);
    }
    onConnected(await dispatch(connectToServer(baseUrl)));
  });

  const changeAddress = text => {
    connectTask.clearError();
    onChangeAddress(text);
  };

  return (
    <>
      <Typography role="heading" variant="heading">
        {t('auth.setup.title')}
      </Typography>
      <TextField
        label={t('auth.setup.addressLabel')}
        placeholder={t('auth.setup.addressPlaceholder')}
        value={address}
        onChangeText={changeAddress}
        onSubmitEditing={connectTask.run}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
      />
      <ErrorNotice error={connectTask.error} />
      <Button
        label={t(
          connectTask.error?.code === 'unreachable'
            ? 'common.retry'
            : 'auth.setup.connect',
        )}
        isLoading={connectTask.isRunning}
        onPress={connectTask.run}
      />
      <Typography variant="secondary" color="muted">
        {t('auth.setup.hint')}
      </Typography>
    </>
  );
};

export default ServerAddressForm;
