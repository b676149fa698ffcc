import Screen from '../../../components/Screen';
import TabHeader from '../../../components/TabHeader';

const BoardListScreen = () => (
  <Screen>
    <TabHeader moduleKey="board" />
  </Screen>
);

export default BoardListScreen;
