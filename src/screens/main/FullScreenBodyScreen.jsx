import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import HtmlView from '../../components/HtmlView';
import ModuleGate from '../../components/ModuleGate';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import {PAGE_COLORS} from '../../theme/colors';
import {SPACING} from '../../theme/tokens';

const FullScreenBodyScreen = ({route: {params}}) => (
  <ModuleGate moduleKey={params.moduleKey}>
    <Screen>
      <ScreenHeader isModal title={params.title} />
      <View style={[styles.page, {paddingBottom: useSafeAreaInsets().bottom}]}>
        <HtmlView html={params.html} padding={SPACING.lg} />
      </View>
    </Screen>
  </ModuleGate>
);

export default FullScreenBodyScreen;

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: PAGE_COLORS.background},
});
