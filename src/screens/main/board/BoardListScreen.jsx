import {useScrollToTop} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {useListBoardsQuery} from '../../../api/boardApi';
import ConnectionBanner from '../../../components/ConnectionBanner';
import PullToRefresh from '../../../components/PullToRefresh';
import QueryContent from '../../../components/QueryContent';
import Screen from '../../../components/Screen';
import StatePanel from '../../../components/StatePanel';
import TabHeader from '../../../components/TabHeader';
import {ROUTES} from '../../../config/routes';
import {SPACING} from '../../../theme/tokens';
import BoardRow from './BoardRow';

const BoardListScreen = ({navigation}) => {
  const {t} = useTranslation();
  const query = useListBoardsQuery();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const openBoard = useCallback(
    ({id, name}) =>
      navigation.navigate(ROUTES.postList, {boardId: id, boardName: name}),
    [navigation],
  );

  const renderBoards = boards => (
    <FlatList
      ref={listRef}
      data={boards}
      renderItem={({item, index}) => (
        <BoardRow
          board={item}
          isFirst={index === 0}
          isLast={index === boards.length - 1}
          onPress={openBoard}
        />
      )}
      ListEmptyComponent={
        <StatePanel
          icon="megaphone-outline"
          title={t('board.noBoards.title')}
          message={t('board.noBoards.message')}
        />
      }
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      contentContainerStyle={styles.content}
    />
  );

  return (
    <Screen>
      <TabHeader moduleKey="board" />
      <ConnectionBanner />
      <QueryContent query={query}>{renderBoards}</QueryContent>
    </Screen>
  );
};

export default BoardListScreen;

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
