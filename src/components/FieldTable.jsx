import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/tokens';
import Typography from './Typography';

/** Read-only `rows` of `{key, label, value}`. */
const FieldTable = ({rows}) => (
  <View style={styles.table}>
    {rows.map(({key, label, value}) => (
      <View key={key} accessible style={styles.row}>
        <Typography variant="secondary" color="secondary" style={styles.label}>
          {label}
        </Typography>
        <Typography variant="bodyStrong" style={styles.value}>
          {value}
        </Typography>
      </View>
    ))}
  </View>
);

export default FieldTable;

const styles = StyleSheet.create({
  table: {gap: SPACING.md},
  row: {flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm},
  label: {width: '31%'},
  value: {flex: 1},
});
