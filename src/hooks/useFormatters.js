import {createContext, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {preventLineBreaks} from '../utils/text';
import {usePlatform} from './useServices';

export const FormattersContext = createContext(null);

/** The formatters of utils/formatters for the device's locale and time zone. */
export const useFormatters = () => useContext(FormattersContext);

/** A list row's date: the time, "Yesterday" or the date. */
export const useRecentInstantText = instant => {
  const {t} = useTranslation();
  const {clock} = usePlatform();
  return preventLineBreaks(
    useFormatters().formatRecentInstant(
      instant,
      clock.now(),
      t('common.yesterday'),
    ),
  );
};
