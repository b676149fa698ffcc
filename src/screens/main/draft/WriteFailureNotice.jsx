import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {selectHasDraftWriteFailed} from '../../../redux/draftActivitySlice';
import {draftWriteRetried} from '../../../redux/localDraftsSlice';
import FailureNotice from './FailureNotice';

/** Shows while the latest edits exist only in memory. */
const WriteFailureNotice = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  return useSelector(selectHasDraftWriteFailed) ? (
    <FailureNotice
      title={t('errors.storage_failed.title')}
      message={t('draft.writeFailed')}
      onRetry={() => dispatch(draftWriteRetried())}
    />
  ) : null;
};

export default WriteFailureNotice;
