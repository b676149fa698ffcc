import {StyleSheet} from 'react-native';
import {RADIUS, SPACING} from '../theme/tokens';
import {useColors} from '../theme/useTheme';
import Icon from './Icon';
import Row from './Row';
import Typography from './Typography';

const Chip = ({label, tone = 'neutral', icon}) => (
  <Row
    gap="xs"
    style={[styles.chip, {backgroundColor: useColors()[`${tone}Tint`]}]}>
    {icon && <Icon name={icon} size={12} color={tone} />}
    <Typography variant="captionStrong" color={tone}>
      {label}
    </Typography>
  </Row>
);

export default Chip;

const styles = StyleSheet.create({
  chip: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.chip,
  },
});
