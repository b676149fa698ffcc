import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';

const ApprovalLinePickerScreen = () => (
  <Screen>
    <ScreenHeader />
  </Screen>
);

export default ApprovalLinePickerScreen;
