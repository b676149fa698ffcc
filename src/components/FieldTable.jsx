import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {COMPACT_FONT_SCALE, SPACING} from '../theme/tokens';
import Typography from './Typography';

/** Read-only `rows` of `{key, label, value}`. */
const FieldTable = ({rows}) => {
  // Large text leaves no room for two columns.
  const hasColumns = useWindowDimensions().fontScale <= COMPACT_FONT_SCALE;
  return (
    <View style={styles.table}>
      {rows.map(({key, label, value}) => (
        <View key={key} accessible style={hasColumns && styles.row}>
          <Typography
            variant="secondary"
            color="secondary"
            style={hasColumns && styles.label}>
            {label}
          </Typography>
          <Typography variant="bodyStrong" style={hasColumns && styles.value}>
            {value}
          </Typography>
        </View>
      ))}
    </View>
  );
};

export default FieldTable;

const styles = StyleSheet.create({
  table: {gap: SPACING.md},
  row: {flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm},
  label: {width: '31%'},
  value: {flex: 1},
});
