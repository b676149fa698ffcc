import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';

const PostListScreen = () => (
  <Screen>
    <ScreenHeader />
  </Screen>
);

export default PostListScreen;
