import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';

const DraftFormScreen = () => (
  <Screen>
    <ScreenHeader />
  </Screen>
);

export default DraftFormScreen;
