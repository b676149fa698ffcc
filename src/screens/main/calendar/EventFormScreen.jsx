import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';

const EventFormScreen = () => (
  <Screen>
    <ScreenHeader />
  </Screen>
);

export default EventFormScreen;
