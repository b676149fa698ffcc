import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {FONTS, RADIUS, SPACING} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/useTheme';
import IconButton from '../IconButton';
import Touchable from '../Touchable';
import Typography from '../Typography';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const TALL_WINDOW_HEIGHT = 740;

/** `cornerKey` is an optional `{icon, label, onPress}` left of the zero. */
const PinKeypad = ({isOnHeader, cornerKey, onDigit, onDelete}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const keySize =
    useWindowDimensions().height >= TALL_WINDOW_HEIGHT && isOnHeader ? 76 : 60;
  const sizeStyle = {width: keySize, height: keySize};
  const color = isOnHeader ? 'onHeader' : 'text';

  const renderDigit = digit => (
    <Touchable
      key={digit}
      label={digit}
      onPress={() => onDigit(digit)}
      style={[styles.key, isOnHeader && styles.keyOnHeader, sizeStyle]}>
      <Typography color={color} allowFontScaling={false} style={styles.digit}>
        {digit}
      </Typography>
    </Touchable>
  );

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        {cornerKey ? (
          <IconButton
            {...cornerKey}
            size={30}
            color={color}
            style={sizeStyle}
          />
        ) : (
          <View style={sizeStyle} />
        )}
        {renderDigit('0')}
        <IconButton
          icon="backspace-outline"
          size={28}
          color={color}
          label={t('auth.pin.deleteDigit')}
          onPress={onDelete}
          style={sizeStyle}
        />
      </View>
    </View>
  );
};

export default PinKeypad;

const useStyles = createThemedStyles(colors => ({
  keypad: {gap: SPACING.md + 2},
  row: {flexDirection: 'row', gap: SPACING.xxl + 2},
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.neutralTint,
  },
  keyOnHeader: {backgroundColor: colors.headerControl},
  digit: {fontFamily: FONTS.regular, fontSize: 28, lineHeight: 34},
}));
