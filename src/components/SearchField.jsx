import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SPACING} from '../theme/tokens';
import Icon from './Icon';
import IconButton from './IconButton';
import TextField from './TextField';

const SearchField = ({label, value, onChangeText, ...inputProps}) => {
  const {t} = useTranslation();
  return (
    <TextField
      role="searchbox"
      label={label}
      isLabelHidden
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search-outline" color="muted" style={styles.icon} />}
      trailing={
        value ? (
          <IconButton
            icon="close-circle"
            size={20}
            color="muted"
            label={t('common.clear')}
            onPress={() => onChangeText('')}
          />
        ) : null
      }
      style={styles.input}
      {...inputProps}
    />
  );
};

export default SearchField;

const styles = StyleSheet.create({
  icon: {marginLeft: SPACING.md + 2},
  input: {paddingHorizontal: SPACING.sm},
});
