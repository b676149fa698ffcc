import {StyleSheet, View} from 'react-native';
import {SPACING, TOUCH_TARGET} from '../theme/tokens';
import Row from './Row';
import Touchable from './Touchable';
import Typography from './Typography';

/** `leading`, a title over a subtitle, and `trailing`. With `onPress` the whole row is a control. */
const ListRow = ({
  leading,
  title,
  subtitle,
  subtitleColor = 'muted',
  titleVariant = 'bodyStrong',
  titleColor,
  trailing,
  onPress,
  style,
  ...touchableProps
}) => {
  const content = (
    <Row gap="md" style={[styles.row, style]}>
      {leading}
      <View style={styles.text}>
        <Typography variant={titleVariant} color={titleColor}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="secondary" color={subtitleColor}>
            {subtitle}
          </Typography>
        ) : null}
      </View>
      {trailing}
    </Row>
  );
  if (!onPress) {
    return content;
  }
  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
      {...touchableProps}>
      {content}
    </Touchable>
  );
};

export default ListRow;

const styles = StyleSheet.create({
  row: {minHeight: TOUCH_TARGET},
  text: {flex: 1, gap: SPACING.xs / 4},
});
