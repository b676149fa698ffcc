import {useIsFocused} from '@react-navigation/native';
import {useLayoutEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import {ROUTES} from '../../../config/routes';
import {useBackButton} from '../../../hooks/useBackButton';
import {useBox} from '../../../hooks/useBox';
import {useSearchQuery} from '../../../hooks/useSearchQuery';
import {selectIsOnline} from '../../../redux/connectionSlice';
import {selectPolicy} from '../../../redux/serverProfileSlice';
import {RADIUS, SPACING} from '../../../theme/tokens';
import {createThemedStyles} from '../../../theme/useTheme';
import BatchApprovalBar from './BatchApprovalBar';
import BoxHeader from './BoxHeader';
import BoxList from './BoxList';
import {useSelection} from './useSelection';

const ApprovalBoxScreen = ({navigation}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const [box, setBox] = useState('pending');
  const [searchText, setSearchText] = useState(null);
  const query = useSearchQuery(searchText ?? '');
  const pendingBox = useBox('pending', {refetchOnMountOrArgChange: false});
  const selection = useSelection(pendingBox.items);
  const isOnline = useSelector(selectIsOnline);
  const isBatchAllowed = useSelector(
    state => selectPolicy(state).batchApprovalAllowed,
  );
  const isSelecting = isBatchAllowed && selection.summaries !== null;
  const isSearching = searchText !== null;
  const canSelect =
    isBatchAllowed &&
    isOnline &&
    box === 'pending' &&
    !isSearching &&
    pendingBox.items.length > 0;

  useBackButton(
    useIsFocused() && (isSelecting || isSearching),
    isSelecting ? selection.stopSelecting : () => setSearchText(null),
  );

  useLayoutEffect(() => {
    navigation.setOptions({isTabBarHidden: isSelecting});
    return () => navigation.setOptions({isTabBarHidden: false});
  }, [navigation, isSelecting]);

  const renderSelectionHeader = () => {
    const isAllSelected = selection.summaries.size === pendingBox.items.length;
    return (
      <ScreenHeader
        isModal
        title={t('approval.batch.selected', {total: selection.summaries.size})}
        backLabel={t('approval.batch.stop')}
        onBack={selection.stopSelecting}
        action={
          <Button
            variant="onHeader"
            label={t(
              isAllSelected ? 'approval.batch.none' : 'approval.batch.all',
            )}
            onPress={isAllSelected ? selection.clear : selection.selectAll}
          />
        }
      />
    );
  };

  return (
    <Screen>
      {isSelecting ? (
        renderSelectionHeader()
      ) : (
        <BoxHeader
          box={box}
          pendingCount={pendingBox.list?.totalCount}
          searchText={searchText}
          onChangeBox={setBox}
          onChangeSearchText={setSearchText}
          onStartSelecting={canSelect ? selection.clear : null}
        />
      )}
      <BoxList
        key={`${box}/${query}`}
        box={box}
        query={query}
        selectedSummaries={isSelecting ? selection.summaries : null}
        onToggle={selection.toggleRow}
      />
      {isSelecting && <BatchApprovalBar selection={selection} />}
      {!isSelecting && !isSearching && (
        <Button
          icon="create-outline"
          label={t('approval.newDraft')}
          onPress={() => navigation.navigate(ROUTES.templateList)}
          style={styles.floatingButton}
        />
      )}
    </Screen>
  );
};

export default ApprovalBoxScreen;

const useStyles = createThemedStyles(colors => ({
  floatingButton: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.round,
    boxShadow: `0 6px 16px ${colors.floatingShadow}`,
  },
}));
