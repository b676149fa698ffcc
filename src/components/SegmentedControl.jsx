import {View} from 'react-native';
import {RADIUS, SPACING, TOUCH_TARGET} from '../theme/tokens';
import {createThemedStyles} from '../theme/useTheme';
import Touchable from './Touchable';
import Typography from './Typography';

/** Sub-tabs on the header. `segments` is `[{value, label}]`. */
const SegmentedControl = ({segments, value, onChange}) => {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            label={segment.label}
            aria-selected={isSelected}
            onPress={() => onChange(segment.value)}
            style={styles.segment}>
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Typography
                variant="label"
                color={isSelected ? 'headerStart' : 'onHeader'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.15}>
                {segment.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

export default SegmentedControl;

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 3,
    borderRadius: RADIUS.card,
    backgroundColor: colors.headerControl,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    height: TOUCH_TARGET,
    paddingVertical: 3,
  },
  thumb: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.card - 3,
  },
  selectedThumb: {backgroundColor: colors.onHeader},
}));
