import {useGetPostQuery} from '../../../api/boardApi';
import ArticleReader from '../../../components/ArticleReader';
import PostHeaderCard from './PostHeaderCard';

const PostScreen = ({route}) => {
  const {boardId, boardName, postId} = route.params;
  const query = useGetPostQuery({boardId, postId});
  return (
    <ArticleReader
      moduleKey="board"
      screenTitle={boardName}
      query={query}
      getTitle={post => post.title}
      renderHeader={post => <PostHeaderCard post={post} />}
    />
  );
};

export default PostScreen;
