import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import ConfirmSheet from '../../../components/ConfirmSheet';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import OptionSheet from '../../../components/OptionSheet';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollContent from '../../../components/ScrollContent';
import Typography from '../../../components/Typography';
import {usePlatform} from '../../../hooks/useServices';
import {LANGUAGE_SETTINGS} from '../../../i18n/languages';
import {selectStoredDraftCount} from '../../../redux/localDraftsSlice';
import {selectLanguageSetting} from '../../../redux/serverProfileSlice';
import {changeLanguage} from '../../../redux/serverThunks';
import {selectMember} from '../../../redux/sessionSlice';
import {signOut} from '../../../redux/sessionThunks';
import {joinParts} from '../../../utils/text';
import OrganizationSection from './OrganizationSection';
import SecuritySection from './SecuritySection';
import SettingsRow from './SettingsRow';

const SettingsScreen = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {deviceInfo} = usePlatform();
  const member = useSelector(selectMember);
  const language = useSelector(selectLanguageSetting);
  const draftCount = useSelector(selectStoredDraftCount);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScrollContent>
        <Card>
          <ListRow
            leading={<Avatar name={member.name} size={52} />}
            title={member.name}
            titleVariant="heading"
            subtitle={joinParts(member.position, member.deptName)}
          />
        </Card>
        <OrganizationSection />
        <SecuritySection />
        <Card isList>
          <SettingsRow
            icon="language-outline"
            title={t('settings.language')}
            value={t(`settings.languages.${language}`)}
            trailingIcon="chevron-forward"
            onPress={() => setOpenSheet('language')}
          />
        </Card>
        <Card isList>
          <SettingsRow
            isDestructive
            icon="log-out-outline"
            title={t('settings.signOut')}
            onPress={() => setOpenSheet('signOut')}
          />
        </Card>
        <Typography variant="caption" color="muted" isCentered>
          {t('settings.version', deviceInfo)}
        </Typography>
      </ScrollContent>
      {openSheet === 'language' && (
        <OptionSheet
          title={t('settings.language')}
          options={LANGUAGE_SETTINGS.map(value => ({
            value,
            label: t(`settings.languages.${value}`),
          }))}
          value={language}
          onSelect={value => dispatch(changeLanguage(value))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'signOut' && (
        <ConfirmSheet
          isDestructive
          icon="log-out-outline"
          title={t('settings.signOutTitle')}
          message={t('settings.signOutMessage')}
          confirmLabel={t('settings.signOut')}
          onConfirm={() => dispatch(signOut())}
          onClose={closeSheet}>
          {draftCount > 0 && (
            <Notice
              tone="warning"
              message={t('settings.signOutDrafts', {count: draftCount})}
            />
          )}
        </ConfirmSheet>
      )}
    </Screen>
  );
};

export default SettingsScreen;
