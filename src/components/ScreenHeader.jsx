import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {COMPACT_FONT_SCALE, HEADER_HEIGHT, SPACING} from '../theme/tokens';
import Gradient from './Gradient';
import IconButton from './IconButton';
import Typography from './Typography';

/** A centered title between Back (or Close, with `isModal`) and an optional `action`. */
const ScreenHeader = ({title, isModal, backLabel, onBack, action}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Gradient style={{paddingTop: useSafeAreaInsets().top}}>
      <View style={styles.bar}>
        <View style={styles.side}>
          <IconButton
            icon={isModal ? 'close' : 'arrow-back'}
            color="onHeader"
            label={backLabel ?? t(isModal ? 'common.close' : 'common.back')}
            onPress={onBack ?? navigation.goBack}
          />
        </View>
        <Typography
          role="heading"
          variant="heading"
          color="onHeader"
          isCentered
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}>
          {title}
        </Typography>
        <View style={[styles.side, styles.action]}>{action}</View>
      </View>
    </Gradient>
  );
};

export default ScreenHeader;

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: SPACING.xs,
  },
  side: {minWidth: 64},
  action: {alignItems: 'flex-end'},
  title: {flex: 1},
});
