import {useTranslation} from 'react-i18next';
import {useErrorText} from '../../../hooks/useErrorText';

const ATTACHMENT_ERROR_CODES = ['file_missing', 'attachment_expired'];

/** `useErrorText`, with the codes that only a draft's attachments cause. */
export const useDraftErrorText = () => {
  const {t} = useTranslation();
  const describeError = useErrorText();
  return error =>
    ATTACHMENT_ERROR_CODES.includes(error.code)
      ? {
          title: t('draft.attachments.missingTitle'),
          message: t('draft.attachments.missingMessage'),
        }
      : describeError(error);
};
