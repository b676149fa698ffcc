import Screen from '../../../components/Screen';
import TabHeader from '../../../components/TabHeader';

const InboxScreen = () => (
  <Screen>
    <TabHeader moduleKey="mail" />
  </Screen>
);

export default InboxScreen;
