import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import BottomBar from '../../../components/BottomBar';
import Button from '../../../components/Button';
import {redraftDocument} from '../../../redux/draftThunks';
import {useOpenDraft} from './useOpenDraft';

const RedraftBar = ({document}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const openDraft = useOpenDraft();
  return (
    <BottomBar>
      <Button
        variant={document.status === 'approved' ? 'secondary' : 'primary'}
        icon="copy-outline"
        label={t('draft.redraft')}
        onPress={() => openDraft(dispatch(redraftDocument(document)))}
      />
    </BottomBar>
  );
};

export default RedraftBar;
