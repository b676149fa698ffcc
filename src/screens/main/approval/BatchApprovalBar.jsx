import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import BottomBar from '../../../components/BottomBar';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import {selectIsOnline} from '../../../redux/connectionSlice';
import BatchApprovalSheet from './BatchApprovalSheet';

const BatchApprovalBar = ({selection}) => {
  const {t} = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  // `{summaries, hasStarted}` while the sheet is open. Its rows stay as approved ones leave the box.
  const [batch, setBatch] = useState(null);
  const total = selection.summaries.size;
  const hasEditedRows = selection.editedTitles.length > 0;

  if (hasEditedRows && batch && !batch.hasStarted) {
    setBatch(null);
  }

  const openSheet = () => {
    selection.dismissEditedTitles();
    setBatch({summaries: [...selection.summaries.values()], hasStarted: false});
  };

  const closeSheet = () =>
    batch.hasStarted ? selection.stopSelecting() : setBatch(null);

  return (
    <BottomBar
      hint={
        isOnline
          ? total === 0 && t('approval.batch.hint')
          : t('common.offline.actionsDisabled')
      }>
      {hasEditedRows && (
        <Notice
          tone="warning"
          message={t('approval.batch.edited', {
            titles: selection.editedTitles.join(', '),
          })}
        />
      )}
      <Button
        icon="checkmark-done"
        label={
          total > 0
            ? t('approval.batch.action', {total})
            : t('approval.approve.action')
        }
        isDisabled={total === 0 || !isOnline}
        onPress={openSheet}
      />
      {batch && (
        <BatchApprovalSheet
          summaries={batch.summaries}
          onStart={() => setBatch({...batch, hasStarted: true})}
          onClose={closeSheet}
        />
      )}
    </BottomBar>
  );
};

export default BatchApprovalBar;
