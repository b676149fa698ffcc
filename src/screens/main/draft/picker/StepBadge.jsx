import {View} from 'react-native';
import Typography from '../../../../components/Typography';
import {RADIUS} from '../../../../theme/tokens';
import {createThemedStyles} from '../../../../theme/useTheme';

const StepBadge = ({stepNumber}) => (
  <View style={useStyles().badge}>
    <Typography
      variant="captionStrong"
      color="onPrimary"
      allowFontScaling={false}>
      {stepNumber}
    </Typography>
  </View>
);

export default StepBadge;

const useStyles = createThemedStyles(colors => ({
  badge: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
  },
}));
