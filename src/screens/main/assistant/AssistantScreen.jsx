import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';

const AssistantScreen = () => (
  <Screen>
    <ScreenHeader />
  </Screen>
);

export default AssistantScreen;
