import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import IconButton from '../../../components/IconButton';
import TextField from '../../../components/TextField';
import {normalizeText} from '../../../utils/text';

/** The input for a request to the assistant. `onSend` gets the normalized text. */
const RequestField = ({value, icon, isDisabled, onSend, ...inputProps}) => {
  const {t} = useTranslation();
  const requestText = normalizeText(value);
  const canSend = requestText !== '' && !isDisabled;
  const sendRequest = () => {
    if (canSend) {
      Keyboard.dismiss();
      onSend(requestText);
    }
  };
  return (
    <TextField
      label={t('draft.assistant.inputLabel')}
      isLabelHidden
      value={value}
      returnKeyType="send"
      onSubmitEditing={sendRequest}
      trailing={
        <IconButton
          icon={icon}
          size={26}
          color="text"
          label={t('draft.assistant.send')}
          isDisabled={!canSend}
          onPress={sendRequest}
        />
      }
      {...inputProps}
    />
  );
};

export default RequestField;
