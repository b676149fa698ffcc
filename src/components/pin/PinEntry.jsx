import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CodeField} from 'react-native-confirmation-code-field';
import {PIN_LENGTH} from '../../config/limits';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useAsyncTask} from '../../hooks/useAsyncTask';
import {RADIUS, SPACING} from '../../theme/tokens';
import {useColors} from '../../theme/useTheme';
import {extractDigits} from '../../utils/text';
import Typography from '../Typography';
import PinKeypad from './PinKeypad';

/**
 * Six cells and their keypad. It awaits `onComplete(pin)`, then empties.
 * `problem` shows under the cells, and so does a rejection.
 */
const PinEntry = ({isOnHeader, problem, cornerKey, onComplete}) => {
  const {t} = useTranslation();
  const dotColor = useColors()[isOnHeader ? 'onHeader' : 'text'];
  const [pin, setPin] = useState('');
  const submitTask = useAsyncTask(async completePin => {
    try {
      await onComplete(completePin);
    } finally {
      setPin('');
    }
  });
  const message = submitTask.error ? t('errors.storage_failed.title') : problem;
  useAnnouncement(message);

  const changePin = text => {
    const digits = extractDigits(text).slice(0, PIN_LENGTH);
    if (!submitTask.isRunning) {
      setPin(digits);
      if (digits.length === PIN_LENGTH) {
        submitTask.run(digits);
      }
    }
  };

  const renderCell = ({index, symbol}) => (
    <View
      key={index}
      style={[
        styles.dot,
        {borderColor: dotColor},
        symbol && {backgroundColor: dotColor},
      ]}
    />
  );

  return (
    <View style={styles.entry}>
      <CodeField
        aria-label={t('auth.pin.label')}
        value={pin}
        onChangeText={changePin}
        cellCount={PIN_LENGTH}
        renderCell={renderCell}
        rootStyle={styles.cells}
        secureTextEntry
        contextMenuHidden
        showSoftInputOnFocus={false}
        autoComplete="off"
        importantForAutofill="no"
      />
      <Typography
        variant="label"
        color={isOnHeader ? 'headerError' : 'danger'}
        isCentered
        style={styles.message}>
        {message}
      </Typography>
      <PinKeypad
        isOnHeader={isOnHeader}
        cornerKey={cornerKey}
        onDigit={digit => changePin(pin + digit)}
        onDelete={() => changePin(pin.slice(0, -1))}
      />
    </View>
  );
};

export default PinEntry;

const styles = StyleSheet.create({
  entry: {alignItems: 'center'},
  cells: {gap: SPACING.lg, paddingVertical: SPACING.lg},
  dot: {width: 14, height: 14, borderRadius: RADIUS.round, borderWidth: 1.5},
  message: {minHeight: 30, paddingBottom: SPACING.sm},
});
