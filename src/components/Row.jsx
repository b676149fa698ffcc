import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/tokens';

/** Lays out children side by side, centered. `gap` names a spacing token. */
const Row = ({gap = 'sm', style, ...viewProps}) => (
  <View style={[styles.row, {gap: SPACING[gap]}, style]} {...viewProps} />
);

export default Row;

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
});
