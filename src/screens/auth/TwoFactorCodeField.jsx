import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CodeField} from 'react-native-confirmation-code-field';
import Typography from '../../components/Typography';
import {TWO_FACTOR_CODE_LENGTH} from '../../config/limits';
import {COMPACT_FONT_SCALE, RADIUS, SPACING} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/useTheme';

const TwoFactorCodeField = ({value, onChangeText}) => {
  const {t} = useTranslation();
  const styles = useStyles();

  const renderCell = ({index, symbol, isFocused}) => (
    <View
      key={index}
      aria-hidden
      style={[styles.cell, isFocused && styles.focusedCell]}>
      <Typography variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {symbol}
      </Typography>
    </View>
  );

  return (
    <CodeField
      aria-label={t('auth.twoFactor.code')}
      value={value}
      onChangeText={onChangeText}
      cellCount={TWO_FACTOR_CODE_LENGTH}
      renderCell={renderCell}
      rootStyle={styles.cells}
      // A pasted "123 456" is longer than the code, and iOS offers Paste only with a caret.
      maxLength={undefined}
      caretHidden={false}
      inputMode="numeric"
      textContentType="oneTimeCode"
      autoFocus
    />
  );
};

export default TwoFactorCodeField;

const useStyles = createThemedStyles(colors => ({
  cells: {gap: SPACING.sm - 2},
  cell: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  focusedCell: {
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
}));
