import {useTranslation} from 'react-i18next';
import IconButton from '../../../components/IconButton';
import SearchField from '../../../components/SearchField';
import SegmentedControl from '../../../components/SegmentedControl';
import TabHeader from '../../../components/TabHeader';
import {BOXES} from '../../../config/modules';

/** `searchText` is null while the search field is closed. Without `onStartSelecting` there is no batch button. */
const BoxHeader = ({
  box,
  pendingCount,
  searchText,
  onChangeBox,
  onChangeSearchText,
  onStartSelecting,
}) => {
  const {t} = useTranslation();
  const isSearching = searchText !== null;
  const segments = BOXES.map(value => {
    const name = t(`approval.boxes.${value}`);
    return {
      value,
      label:
        value === 'pending' && pendingCount > 0
          ? `${name} ${pendingCount}`
          : name,
    };
  });
  const actions = (
    <>
      <IconButton
        icon={isSearching ? 'close' : 'search-outline'}
        color="onHeader"
        label={t(
          isSearching ? 'approval.search.close' : 'approval.search.action',
        )}
        onPress={() => onChangeSearchText(isSearching ? null : '')}
      />
      {onStartSelecting && (
        <IconButton
          icon="checkmark-done"
          color="onHeader"
          label={t('approval.batch.start')}
          onPress={onStartSelecting}
        />
      )}
    </>
  );
  return (
    <TabHeader moduleKey="approval" actions={actions}>
      {isSearching && (
        <SearchField
          autoFocus
          label={t('approval.search.placeholder')}
          value={searchText}
          onChangeText={onChangeSearchText}
        />
      )}
      <SegmentedControl
        segments={segments}
        value={box}
        onChange={onChangeBox}
      />
    </TabHeader>
  );
};

export default BoxHeader;
