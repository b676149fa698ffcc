import Screen from '../../../components/Screen';
import TabHeader from '../../../components/TabHeader';

const CalendarScreen = () => (
  <Screen>
    <TabHeader moduleKey="calendar" />
  </Screen>
);

export default CalendarScreen;
