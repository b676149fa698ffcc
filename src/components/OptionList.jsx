import {StyleSheet, View} from 'react-native';
import {useSheetDismiss} from '../hooks/useSheetDismiss';
import {BUTTON_HEIGHT} from '../theme/tokens';
import Icon from './Icon';
import ListRow from './ListRow';

const OptionList = ({options, value, onSelect}) => {
  const dismissSheet = useSheetDismiss();
  const isMenu = value === undefined;

  const selectOption = optionValue => {
    if (isMenu) {
      dismissSheet(() => onSelect(optionValue));
    } else {
      onSelect(optionValue);
      dismissSheet();
    }
  };

  return (
    <View>
      {options.map(option => (
        <ListRow
          key={option.value}
          role={isMenu ? 'button' : 'radio'}
          aria-checked={isMenu ? undefined : option.value === value}
          leading={
            option.icon && (
              <Icon name={option.icon} size={22} color="secondary" />
            )
          }
          title={option.label}
          titleVariant={option.value === value ? 'rowTitle' : 'input'}
          trailing={
            option.value === value && <Icon name="checkmark" size={22} />
          }
          onPress={() => selectOption(option.value)}
          style={styles.option}
        />
      ))}
    </View>
  );
};

export default OptionList;

const styles = StyleSheet.create({option: {minHeight: BUTTON_HEIGHT}});
