import {useTranslation} from 'react-i18next';
import {useExternalLink} from '../../hooks/useExternalLink';
import {useSheetDismiss} from '../../hooks/useSheetDismiss';
import {buildMailtoUrl, buildTelUrl} from '../../utils/contactUrls';
import Button from '../Button';
import ButtonRow from '../ButtonRow';

/** Mail and Call in a sheet, each only when the member has a usable value for it. */
const MemberActions = ({member}) => {
  const {t} = useTranslation();
  const dismissSheet = useSheetDismiss();
  const openUrl = useExternalLink();
  const telUrl = buildTelUrl(member.phone);
  const mailtoUrl = buildMailtoUrl(member.email);
  // The sheet closes, because it would cover the toast of a link that fails.
  const openAndClose = url => {
    openUrl(url);
    dismissSheet();
  };

  if (!telUrl && !mailtoUrl) {
    return null;
  }
  return (
    <ButtonRow isEven>
      {mailtoUrl && (
        <Button
          variant={telUrl ? 'secondary' : 'primary'}
          icon="mail"
          label={t('directory.card.mail')}
          onPress={() => openAndClose(mailtoUrl)}
        />
      )}
      {telUrl && (
        <Button
          icon="call"
          label={t('directory.card.call')}
          onPress={() => openAndClose(telUrl)}
        />
      )}
    </ButtonRow>
  );
};

export default MemberActions;
