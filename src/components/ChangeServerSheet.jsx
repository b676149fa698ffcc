import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {changeServer} from '../redux/sessionThunks';
import ConfirmSheet from './ConfirmSheet';

const ChangeServerSheet = ({onClose}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  return (
    <ConfirmSheet
      icon="server-outline"
      title={t('auth.changeServer.title')}
      message={t('auth.changeServer.message')}
      confirmLabel={t('auth.changeServer.action')}
      onConfirm={() => dispatch(changeServer())}
      onClose={onClose}
    />
  );
};

export default ChangeServerSheet;
