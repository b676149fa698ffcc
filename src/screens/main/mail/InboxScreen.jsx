import {useScrollToTop} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {inboxList} from '../../../api/mailApi';
import ConnectionBanner from '../../../components/ConnectionBanner';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import StatePanel from '../../../components/StatePanel';
import TabHeader from '../../../components/TabHeader';
import {ROUTES} from '../../../config/routes';
import {usePagedList} from '../../../hooks/usePagedList';
import MessageRow from './MessageRow';
import {useInboxPolling} from './useInboxPolling';

const InboxScreen = ({navigation}) => {
  const {t} = useTranslation();
  const inbox = usePagedList(inboxList);
  const listRef = useRef(null);
  useScrollToTop(listRef);
  useInboxPolling(inbox.retry);

  const openMessage = useCallback(
    ({id}) => navigation.navigate(ROUTES.mailMessage, {messageId: id}),
    [navigation],
  );

  const renderRow = ({item, index}) => (
    <MessageRow
      summary={item}
      isFirst={index === 0}
      isLast={index === inbox.items.length - 1}
      onPress={openMessage}
    />
  );

  return (
    <Screen>
      <TabHeader moduleKey="mail" />
      <ConnectionBanner updatedAt={inbox.list?.fetchedAt} />
      <PagedList
        ref={listRef}
        pagedList={inbox}
        renderItem={renderRow}
        emptyState={
          <StatePanel
            icon="mail-open-outline"
            title={t('mail.empty.title')}
            message={t('mail.empty.message')}
          />
        }
      />
    </Screen>
  );
};

export default InboxScreen;
