import {useState} from 'react';
import {TextInput} from 'react-native';
import {MAX_FONT_SCALE, SPACING, TEXT_VARIANTS} from '../theme/tokens';
import {createThemedStyles, useColors} from '../theme/useTheme';
import FieldFrame from './FieldFrame';

/** A labelled TextInput. With `isLabelHidden`, only a screen reader gets the label. */
const TextField = ({
  label,
  isLabelHidden,
  isRequired,
  error,
  counter,
  leading,
  trailing,
  onBlur,
  style,
  ...inputProps
}) => {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      label={isLabelHidden ? null : label}
      isRequired={isRequired}
      isFocused={isFocused}
      error={error}
      counter={counter}>
      {leading}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.muted}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        {...inputProps}
      />
      {trailing}
    </FieldFrame>
  );
};

export default TextField;

const useStyles = createThemedStyles(colors => ({
  input: {
    ...TEXT_VARIANTS.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: SPACING.md + 2,
    paddingVertical: SPACING.md,
    color: colors.text,
  },
  multiline: {
    minHeight: 104,
    maxHeight: 220,
    paddingTop: SPACING.md + 2,
    textAlignVertical: 'top',
  },
}));
