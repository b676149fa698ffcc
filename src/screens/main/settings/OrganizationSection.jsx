import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import SectionTitle from '../../../components/SectionTitle';
import {useExternalLink} from '../../../hooks/useExternalLink';
import {selectProfile} from '../../../redux/serverProfileSlice';
import {selectLinks} from '../../../redux/sessionSlice';
import {formatServerAddress, isHttpsUrl} from '../../../utils/serverAddress';
import SettingsRow from './SettingsRow';

const OrganizationSection = () => {
  const {t} = useTranslation();
  const {orgName, baseUrl} = useSelector(selectProfile);
  const links = useSelector(selectLinks).filter(({url}) => isHttpsUrl(url));
  const openUrl = useExternalLink();
  return (
    <>
      <SectionTitle>{orgName}</SectionTitle>
      <Card isList>
        <SettingsRow
          icon="server-outline"
          title={t('settings.server')}
          subtitle={formatServerAddress(baseUrl)}
        />
        {links.map(({label, url}) => (
          <Fragment key={label + url}>
            <Divider />
            <SettingsRow
              role="link"
              icon="link-outline"
              title={label}
              trailingIcon="open-outline"
              onPress={() => openUrl(url)}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
};

export default OrganizationSection;
