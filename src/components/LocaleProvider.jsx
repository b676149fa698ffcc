import {useLayoutEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {FormattersContext} from '../hooks/useFormatters';
import {useServices} from '../hooks/useServices';
import {selectLock} from '../redux/lockSlice';
import {selectLanguageSetting} from '../redux/serverProfileSlice';
import {createFormatters} from '../utils/formatters';

/** Keeps the UI language and the formatters in line with the setting and the device. */
const LocaleProvider = ({children}) => {
  const {i18n} = useTranslation();
  const {platform, getLanguage} = useServices();
  // These subscriptions render again when the setting changes, and on each return to the foreground.
  useSelector(selectLanguageSetting);
  useSelector(selectLock);

  const language = getLanguage();
  const languageTag = platform.locale.getLanguageTag();
  const timeZone = platform.locale.getTimeZone();
  const formatters = useMemo(
    () => createFormatters(languageTag, timeZone),
    [languageTag, timeZone],
  );

  useLayoutEffect(() => {
    if (i18n.language !== language) {
      i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  return <FormattersContext value={formatters}>{children}</FormattersContext>;
};

export default LocaleProvider;
