import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../../../theme/tokens';
import {useColors} from '../../../theme/useTheme';

const MARK_COLORS = {
  approved: 'markDone',
  current: 'markCurrent',
  rejected: 'badge',
};
const MARK_WIDTH = 14;
const MAX_TOTAL_WIDTH = 70;

/** One mark for each step. The row's chip says the same in words. */
const StepProgress = ({line}) => {
  const colors = useColors();
  const width = Math.max(
    2,
    Math.min(MARK_WIDTH, MAX_TOTAL_WIDTH / line.length),
  );
  return (
    <View style={styles.marks}>
      {line.map((step, index) => (
        <View
          key={index}
          style={[
            styles.mark,
            {
              width,
              backgroundColor: colors[MARK_COLORS[step.state] ?? 'border'],
            },
          ]}
        />
      ))}
    </View>
  );
};

export default StepProgress;

const styles = StyleSheet.create({
  marks: {flexDirection: 'row', gap: 2},
  mark: {height: 4, borderRadius: RADIUS.round},
});
