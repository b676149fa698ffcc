import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import ConnectionBanner from '../../../components/ConnectionBanner';
import MemberCard from '../../../components/directory/MemberCard';
import MemberDirectory from '../../../components/directory/MemberDirectory';
import Screen from '../../../components/Screen';
import SearchField from '../../../components/SearchField';
import TabHeader from '../../../components/TabHeader';
import ContactRow from './ContactRow';

const ContactsScreen = () => {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [cardMember, setCardMember] = useState(null);

  const openCard = useCallback(member => {
    Keyboard.dismiss();
    setCardMember(member);
  }, []);

  const renderMember = useCallback(
    (member, {hasDepartmentName}) => (
      <ContactRow
        member={member}
        hasDepartmentName={hasDepartmentName}
        onOpen={openCard}
      />
    ),
    [openCard],
  );

  return (
    <Screen>
      <TabHeader moduleKey="contacts">
        <SearchField
          label={t('directory.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </TabHeader>
      <ConnectionBanner />
      <MemberDirectory searchText={searchText} renderMember={renderMember} />
      {cardMember && (
        <MemberCard member={cardMember} onClose={() => setCardMember(null)} />
      )}
    </Screen>
  );
};

export default ContactsScreen;
