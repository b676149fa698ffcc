import Screen from '../../../components/Screen';
import TabHeader from '../../../components/TabHeader';

const ContactsScreen = () => (
  <Screen>
    <TabHeader moduleKey="contacts" />
  </Screen>
);

export default ContactsScreen;
