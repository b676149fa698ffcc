import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import IdentityCheck from '../../components/pin/IdentityCheck';
import PinScreen from '../../components/pin/PinScreen';
import {useBackButton} from '../../hooks/useBackButton';
import {selectProfile} from '../../redux/serverProfileSlice';
import {selectMember} from '../../redux/sessionSlice';
import {endSession} from '../../redux/sessionThunks';
import {joinParts} from '../../utils/text';

const LockScreen = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const subtitle = useSelector(state =>
    joinParts(selectMember(state)?.name, selectProfile(state)?.orgName),
  );
  const [isForgotSheetOpen, setIsForgotSheetOpen] = useState(false);
  // Back must not reach the screens under the lock.
  useBackButton(true, BackHandler.exitApp);

  return (
    <PinScreen
      title={t('auth.pin.enter')}
      subtitle={subtitle}
      footer={
        <Button
          variant="onHeader"
          label={t('auth.pin.forgot')}
          onPress={() => setIsForgotSheetOpen(true)}
        />
      }>
      <IdentityCheck isOnHeader />
      {isForgotSheetOpen && (
        <ConfirmSheet
          isAboveLock
          icon="keypad-outline"
          title={t('auth.pin.forgot')}
          message={t('auth.pin.forgotMessage')}
          confirmLabel={t('auth.pin.signInAgain')}
          onConfirm={() => dispatch(endSession('forgotPin'))}
          onClose={() => setIsForgotSheetOpen(false)}
        />
      )}
    </PinScreen>
  );
};

export default LockScreen;
