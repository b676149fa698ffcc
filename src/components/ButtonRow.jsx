import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/tokens';

/** Buttons side by side. The last is the main action and is wider, unless `isEven`. */
const ButtonRow = ({isEven, children}) => {
  const buttons = Children.toArray(children);
  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <View
          key={button.key}
          style={[
            styles.cell,
            isEven && styles.even,
            !isEven && index === buttons.length - 1 && styles.main,
          ]}>
          {button}
        </View>
      ))}
    </View>
  );
};

export default ButtonRow;

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + 2},
  cell: {flexGrow: 1, flexShrink: 0, maxWidth: '50%'},
  even: {flexBasis: 0, maxWidth: '100%'},
  main: {flexGrow: 3, flexShrink: 1, maxWidth: '100%'},
});
