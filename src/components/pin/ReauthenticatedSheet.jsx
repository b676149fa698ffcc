import {useTranslation} from 'react-i18next';
import BottomSheet from '../BottomSheet';
import SheetHeader from '../SheetHeader';
import IdentityCheck from './IdentityCheck';

/**
 * A BottomSheet that shows the identity check instead of its content while
 * `onVerified` is set. iOS presents one modal at a time, so both share the sheet.
 */
const ReauthenticatedSheet = ({onVerified, isPinOnly, ...sheetProps}) => {
  const {t} = useTranslation();
  const identityProps = onVerified && {
    header: (
      <SheetHeader
        icon="lock-closed-outline"
        title={t('auth.pin.reauthenticate')}
        subtitle={t('auth.pin.enter')}
      />
    ),
    footer: null,
    children: <IdentityCheck isPinOnly={isPinOnly} onVerified={onVerified} />,
  };
  return <BottomSheet {...sheetProps} {...identityProps} />;
};

export default ReauthenticatedSheet;
