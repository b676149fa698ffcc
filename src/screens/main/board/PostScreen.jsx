import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';

const PostScreen = () => (
  <Screen>
    <ScreenHeader />
  </Screen>
);

export default PostScreen;
