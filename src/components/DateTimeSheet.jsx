import {useCallback, useLayoutEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useIsScreenCovered} from '../hooks/useIsScreenCovered';
import {usePlatform} from '../hooks/useServices';
import {selectIsLocked} from '../redux/lockSlice';
import BottomSheet from './BottomSheet';
import Button from './Button';
import SheetHeader from './SheetHeader';

/** The platform's picker for a `mode` (date or time) of the Date `initialValue` in `timeZone`. */
const DateTimeSheet = ({
  title,
  mode,
  initialValue,
  timeZone,
  onSelect,
  onClose,
}) => {
  const {t} = useTranslation();
  const {DateTimePicker} = usePlatform();
  const isLocked = useSelector(selectIsLocked);
  const isCovered = useIsScreenCovered();
  const [value, setValue] = useState(initialValue);

  // Android reopens its dialog, and resets the selection, whenever a callback changes.
  const callbacksRef = useRef(null);
  useLayoutEffect(() => {
    callbacksRef.current = {onSelect, onClose};
  });
  const closePicker = useCallback(() => callbacksRef.current.onClose(), []);
  const confirmValue = useCallback(date => {
    callbacksRef.current.onClose();
    callbacksRef.current.onSelect(date);
  }, []);

  if (DateTimePicker.isDialog) {
    // The dialog would stay above the lock, and above a screen that a link opens.
    return isLocked || isCovered ? null : (
      <DateTimePicker
        mode={mode}
        value={value}
        timeZone={timeZone}
        onChange={confirmValue}
        onDismiss={closePicker}
      />
    );
  }
  return (
    <BottomSheet
      onClose={onClose}
      header={<SheetHeader title={title} />}
      footer={
        <Button label={t('common.done')} onPress={() => confirmValue(value)} />
      }>
      <DateTimePicker
        mode={mode}
        value={value}
        timeZone={timeZone}
        onChange={setValue}
      />
    </BottomSheet>
  );
};

export default DateTimeSheet;
