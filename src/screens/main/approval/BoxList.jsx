import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import ConnectionBanner from '../../../components/ConnectionBanner';
import PagedList from '../../../components/PagedList';
import Typography from '../../../components/Typography';
import {ROUTES} from '../../../config/routes';
import {useBox} from '../../../hooks/useBox';
import {selectIsOnline} from '../../../redux/connectionSlice';
import {selectMemberId} from '../../../redux/sessionSlice';
import {BUTTON_HEIGHT, SPACING} from '../../../theme/tokens';
import DocumentRow from './DocumentRow';
import EmptyBox from './EmptyBox';

/** The rows of one box or search. With `selectedSummaries`, a Map by id, a press toggles a row. */
const BoxList = ({box, query, selectedSummaries, onToggle}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const memberId = useSelector(selectMemberId);
  const isOnline = useSelector(selectIsOnline);
  const pagedList = useBox(box, {query});
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const openDocument = useCallback(
    ({id}) => navigation.navigate(ROUTES.documentDetail, {documentId: id}),
    [navigation],
  );

  const renderRow = ({item}) => (
    <DocumentRow
      summary={item}
      memberId={memberId}
      isSelected={selectedSummaries?.has(item.id)}
      onPress={selectedSummaries ? onToggle : openDocument}
    />
  );

  return (
    <>
      <ConnectionBanner updatedAt={pagedList.list?.fetchedAt} />
      {query && !isOnline ? (
        <Typography variant="secondary" color="secondary" style={styles.note}>
          {t('approval.search.cacheOnly')}
        </Typography>
      ) : null}
      <PagedList
        ref={listRef}
        pagedList={pagedList}
        renderItem={renderRow}
        emptyState={<EmptyBox box={box} isSearch={Boolean(query)} />}
        contentContainerStyle={!selectedSummaries && styles.aboveFloatingButton}
      />
    </>
  );
};

export default BoxList;

const styles = StyleSheet.create({
  note: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.md},
  aboveFloatingButton: {paddingBottom: BUTTON_HEIGHT + SPACING.xxl},
});
