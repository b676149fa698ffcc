import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';

const TemplateListScreen = () => (
  <Screen>
    <ScreenHeader />
  </Screen>
);

export default TemplateListScreen;
