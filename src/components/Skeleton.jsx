import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RADIUS, SPACING} from '../theme/tokens';
import {createThemedStyles} from '../theme/useTheme';
import Card from './Card';

const TITLE_WIDTHS = ['82%', '64%', '74%', '58%'];

/** Stands in for cards that are loading. */
const Skeleton = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}>
      {TITLE_WIDTHS.map(width => (
        <Card key={width}>
          <View style={[styles.bar, styles.caption]} />
          <View style={[styles.bar, styles.title, {width}]} />
          <View style={[styles.bar, styles.detail]} />
        </Card>
      ))}
    </View>
  );
};

export default Skeleton;

const useStyles = createThemedStyles(colors => ({
  list: {gap: SPACING.md},
  bar: {
    height: 12,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.neutralTint,
  },
  caption: {width: '30%'},
  title: {height: 16},
  detail: {width: '52%'},
}));
