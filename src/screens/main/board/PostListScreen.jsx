import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {postList} from '../../../api/boardApi';
import ConnectionBanner from '../../../components/ConnectionBanner';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import StatePanel from '../../../components/StatePanel';
import {ROUTES} from '../../../config/routes';
import {usePagedList} from '../../../hooks/usePagedList';
import {SPACING} from '../../../theme/tokens';
import PostRow from './PostRow';

const PostListScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {boardId, boardName} = route.params;
  const posts = usePagedList(postList, boardId);
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;

  const openPost = useCallback(
    ({id}) =>
      navigation.navigate(ROUTES.post, {boardId, boardName, postId: id}),
    [navigation, boardId, boardName],
  );

  const renderRow = ({item, index}) => (
    <PostRow
      summary={item}
      isFirst={index === 0}
      isLast={index === posts.items.length - 1}
      onPress={openPost}
    />
  );

  return (
    <Screen>
      <ScreenHeader title={boardName} />
      <ConnectionBanner updatedAt={posts.list?.fetchedAt} />
      <PagedList
        pagedList={posts}
        renderItem={renderRow}
        emptyState={
          <StatePanel
            icon="newspaper-outline"
            title={t('board.noPosts.title')}
            message={t('board.noPosts.message')}
          />
        }
        contentContainerStyle={{paddingBottom}}
      />
    </Screen>
  );
};

export default PostListScreen;
