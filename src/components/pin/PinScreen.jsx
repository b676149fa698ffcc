import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../../theme/tokens';
import BrandMark from '../BrandMark';
import Gradient from '../Gradient';
import Typography from '../Typography';

/** The full-screen gradient of the lock and of every PIN step. */
const PinScreen = ({illustration, title, subtitle, footer, children}) => {
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Gradient direction="vertical" style={styles.screen}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          {paddingTop: top + SPACING.lg, paddingBottom: bottom + SPACING.sm},
        ]}>
        {illustration ?? <BrandMark size={56} />}
        <View style={styles.titles}>
          <Typography
            role="heading"
            variant="title"
            color="onHeader"
            isCentered>
            {title}
          </Typography>
          {subtitle ? (
            <Typography color="onHeaderMuted" isCentered>
              {subtitle}
            </Typography>
          ) : null}
        </View>
        {children}
        {footer}
      </ScrollView>
    </Gradient>
  );
};

export default PinScreen;

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xxl,
  },
  titles: {gap: SPACING.xs},
});
