import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import Typography from '../../../components/Typography';
import {useFormatters} from '../../../hooks/useFormatters';
import PinnedChip from './PinnedChip';

const PostHeaderCard = ({post}) => {
  const {formatDateTime} = useFormatters();
  return (
    <Card>
      {post.pinned && (
        <Row>
          <PinnedChip />
        </Row>
      )}
      <Typography role="heading" variant="title">
        {post.title}
      </Typography>
      <ListRow
        leading={<Avatar name={post.author} />}
        title={post.author}
        subtitle={formatDateTime(post.postedAt)}
      />
    </Card>
  );
};

export default PostHeaderCard;
