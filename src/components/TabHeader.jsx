import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {ROUTES} from '../config/routes';
import {selectProfile} from '../redux/serverProfileSlice';
import {COMPACT_FONT_SCALE, SPACING} from '../theme/tokens';
import Gradient from './Gradient';
import IconButton from './IconButton';
import Typography from './Typography';

/** The header of a Home tab: organization, module name, `actions`, Settings, and `children` below. */
const TabHeader = ({moduleKey, actions, children}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const orgName = useSelector(state => selectProfile(state).orgName);
  return (
    <Gradient
      style={[
        styles.header,
        {paddingTop: useSafeAreaInsets().top + SPACING.sm},
      ]}>
      <View style={styles.bar}>
        <View style={styles.titles}>
          <Typography
            variant="secondary"
            color="onHeaderMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {orgName}
          </Typography>
          <Typography
            role="heading"
            variant="largeTitle"
            color="onHeader"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t(`common.modules.${moduleKey}`)}
          </Typography>
        </View>
        {actions}
        <IconButton
          icon="person-circle-outline"
          size={30}
          color="onHeader"
          label={t('settings.title')}
          onPress={() => navigation.navigate(ROUTES.settings)}
        />
      </View>
      {children}
    </Gradient>
  );
};

export default TabHeader;

const styles = StyleSheet.create({
  header: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  bar: {flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm},
  titles: {flex: 1},
});
