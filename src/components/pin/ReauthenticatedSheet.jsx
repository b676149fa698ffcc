import {useRef} from 'react';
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
  // The check of a PIN takes a moment, and closing the sheet meanwhile cancels what it was for.
  const isCancelledRef = useRef(false);
  const reportVerified = () => !isCancelledRef.current && onVerified();
  const cancelCheck = () => {
    isCancelledRef.current = true;
  };
  const identityProps = onVerified && {
    header: (
      <SheetHeader
        icon="lock-closed-outline"
        title={t('auth.pin.reauthenticate')}
        subtitle={t('auth.pin.enter')}
      />
    ),
    footer: null,
    onCloseStart: cancelCheck,
    children: (
      <IdentityCheck isPinOnly={isPinOnly} onVerified={reportVerified} />
    ),
  };
  return <BottomSheet {...sheetProps} {...identityProps} />;
};

export default ReauthenticatedSheet;
