import {useTranslation} from 'react-i18next';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import Typography from '../../../components/Typography';
import {useFormatters} from '../../../hooks/useFormatters';
import {getSubjectText} from './getSubjectText';
import RecipientList from './RecipientList';

const MessageHeaderCard = ({message}) => {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  return (
    <Card>
      <Typography role="heading" variant="title">
        {getSubjectText(t, message)}
      </Typography>
      <ListRow
        leading={<Avatar name={message.from} />}
        title={message.from}
        subtitle={formatDateTime(message.receivedAt)}
      />
      {message.to.length > 0 && <RecipientList names={message.to} />}
    </Card>
  );
};

export default MessageHeaderCard;
