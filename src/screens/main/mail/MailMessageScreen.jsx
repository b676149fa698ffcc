import {useTranslation} from 'react-i18next';
import {useGetMailMessageQuery} from '../../../api/mailApi';
import ArticleReader from '../../../components/ArticleReader';
import {getSubjectText} from './getSubjectText';
import MessageHeaderCard from './MessageHeaderCard';
import {useMarkAsRead} from './useMarkAsRead';

const MailMessageScreen = ({route}) => {
  const {t} = useTranslation();
  const query = useGetMailMessageQuery(route.params.messageId);
  useMarkAsRead(query.currentData);
  return (
    <ArticleReader
      moduleKey="mail"
      screenTitle={t('mail.inbox')}
      query={query}
      getTitle={message => getSubjectText(t, message)}
      renderHeader={message => <MessageHeaderCard message={message} />}
    />
  );
};

export default MailMessageScreen;
