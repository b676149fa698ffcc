import {StyleSheet, View} from 'react-native';
import {useColors} from '../theme/useTheme';
import Icon from './Icon';
import Typography from './Typography';

/** A tinted square or circle that holds an `icon`, or else a short `text`. */
const IconTile = ({icon, text, tone = 'neutral', size = 44, isRound}) => {
  const shape = {
    width: size,
    height: size,
    borderRadius: size * (isRound ? 0.5 : 0.27),
    backgroundColor: useColors()[`${tone}Tint`],
  };
  const fontSize = Math.round(size * (isRound ? 0.33 : 0.29));
  return (
    <View aria-hidden style={[styles.tile, shape]}>
      {icon ? (
        <Icon name={icon} size={size / 2} color={tone} />
      ) : (
        <Typography
          variant="heading"
          color={tone}
          allowFontScaling={false}
          style={{fontSize}}>
          {text}
        </Typography>
      )}
    </View>
  );
};

export default IconTile;

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
