import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import Typography from '../components/Typography';
import {MODULE_ICONS} from '../config/modules';
import {RADIUS, SPACING} from '../theme/tokens';
import {createThemedStyles} from '../theme/useTheme';

const MAX_BADGE_COUNT = 99;

/** Reads the screen options `moduleKey`, `tabBarBadge` and `isTabBarHidden`. */
const HomeTabBar = ({state, descriptors, navigation, insets}) => {
  const {t} = useTranslation();
  const styles = useStyles();

  if (descriptors[state.routes[state.index].key].options.isTabBarHidden) {
    return null;
  }

  const renderTab = (route, index) => {
    const {moduleKey, tabBarBadge: total} = descriptors[route.key].options;
    const isSelected = index === state.index;
    const name = t(`common.modules.${moduleKey}`);
    const color = isSelected ? 'text' : 'muted';
    const selectTab = () => {
      navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      navigation.navigate(route.name);
    };
    return (
      <Touchable
        key={route.key}
        role="tab"
        label={total > 0 ? t('common.tabWithCount', {name, total}) : name}
        aria-selected={isSelected}
        onPress={selectTab}
        style={styles.tab}>
        <Icon
          name={
            isSelected
              ? MODULE_ICONS[moduleKey]
              : `${MODULE_ICONS[moduleKey]}-outline`
          }
          size={24}
          color={color}
        />
        <Typography
          variant={isSelected ? 'captionStrong' : 'caption'}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}>
          {name}
        </Typography>
        {total > 0 && (
          <View style={styles.badge}>
            <Typography
              variant="captionStrong"
              color="onBadge"
              allowFontScaling={false}>
              {total > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : total}
            </Typography>
          </View>
        )}
      </Touchable>
    );
  };

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map(renderTab)}
    </View>
  );
};

export default HomeTabBar;

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs + 2,
  },
  badge: {
    position: 'absolute',
    top: 3,
    left: '50%',
    minWidth: 18,
    alignItems: 'center',
    marginLeft: SPACING.xs,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: RADIUS.round,
    backgroundColor: colors.badge,
  },
}));
