import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';

const MailMessageScreen = () => (
  <Screen>
    <ScreenHeader />
  </Screen>
);

export default MailMessageScreen;
