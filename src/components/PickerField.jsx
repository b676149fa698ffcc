import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {SPACING} from '../theme/tokens';
import FieldFrame from './FieldFrame';
import Icon from './Icon';
import Touchable from './Touchable';
import Typography from './Typography';

/** A field that shows `text` and opens a picker when pressed. */
const PickerField = ({label, isRequired, error, text, icon, onPress}) => {
  const {t} = useTranslation();
  const displayText = text || t('common.select');
  const openPicker = () => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <FieldFrame label={label} isRequired={isRequired} error={error}>
      <Touchable
        label={`${label}, ${displayText}`}
        onPress={openPicker}
        style={styles.control}>
        <Typography
          variant="input"
          color={text ? 'text' : 'muted'}
          style={styles.text}>
          {displayText}
        </Typography>
        <Icon name={icon} size={18} color="secondary" />
      </Touchable>
    </FieldFrame>
  );
};

export default PickerField;

const styles = StyleSheet.create({
  control: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md + 2,
    paddingVertical: SPACING.md,
  },
  text: {flex: 1},
});
