import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

/** Returns `describeError(error)`, which gives `{title, message}`. An unknown code shows the server's message. */
export const useErrorText = () => {
  const {t, i18n} = useTranslation();
  return useCallback(
    ({code, serverMessage, remainingAttempts, fieldErrors}) => {
      if (!i18n.exists(`errors.${code}.title`)) {
        return {
          title: t('errors.unexpected.title'),
          message: serverMessage || t('errors.unexpected.message'),
        };
      }
      const title = t(`errors.${code}.title`);
      if (typeof remainingAttempts === 'number') {
        return {
          title,
          message: t('errors.attemptsLeft', {count: remainingAttempts}),
        };
      }
      return {
        title,
        message:
          Object.values(fieldErrors ?? {}).join('\n') ||
          t(`errors.${code}.message`, {defaultValue: ''}),
      };
    },
    [t, i18n],
  );
};
