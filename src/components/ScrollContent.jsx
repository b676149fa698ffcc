import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../theme/tokens';

/** A screen's scrolling column of cards. */
const ScrollContent = ({contentContainerStyle, ...scrollProps}) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[
      styles.content,
      {paddingBottom: useSafeAreaInsets().bottom + SPACING.lg},
      contentContainerStyle,
    ]}
    {...scrollProps}
  />
);

export default ScrollContent;

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
});
