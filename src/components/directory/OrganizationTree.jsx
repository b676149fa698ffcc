import {useScrollToTop} from '@react-navigation/native';
import {memo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {
  departmentMemberList,
  useListDepartmentsQuery,
} from '../../api/directoryApi';
import {selectMember} from '../../redux/sessionSlice';
import {SPACING} from '../../theme/tokens';
import ErrorState from '../ErrorState';
import GroupedRow from '../GroupedRow';
import PullToRefresh from '../PullToRefresh';
import RefreshFailure from '../RefreshFailure';
import Skeleton from '../Skeleton';
import StatePanel from '../StatePanel';
import DepartmentRow from './DepartmentRow';
import DepartmentStatusRow from './DepartmentStatusRow';
import MemberListSubscription from './MemberListSubscription';
import {useOrganizationRows} from './useOrganizationRows';

// Fills the tallest phone with department rows.
const INITIAL_ROW_COUNT = 18;
// Deeper levels share one indent, which leaves room for a name on a narrow phone.
const MAX_INDENTED_DEPTH = 4;

const getIndentStyle = depth => ({
  paddingLeft: Math.min(depth, MAX_INDENTED_DEPTH) * SPACING.lg,
});

/** The organization chart as one virtualized list. `header` scrolls with it, and shows in every state. */
const OrganizationTree = ({header, renderMember}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {data, error, isFetching, refetch} = useListDepartmentsQuery();
  const ownDepartmentId = useSelector(state => selectMember(state)?.deptId);
  const {rows, expandedIds, setExpanded, memberRefreshError} =
    useOrganizationRows(data, ownDepartmentId);
  // The member's own department starts expanded, so its members load together with the chart.
  const subscribedIds =
    !data && ownDepartmentId ? [ownDepartmentId] : expandedIds;
  const settledError = isFetching ? undefined : error;
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const refreshTree = () => {
    dispatch(departmentMemberList.refreshAll());
    return refetch();
  };

  const renderContent = row => {
    if (row.type === 'member') {
      return renderMember(row.member, {hasDepartmentName: false});
    }
    if (row.type === 'status') {
      return <DepartmentStatusRow department={row.department} />;
    }
    return (
      <DepartmentRow
        department={row.department}
        isExpanded={row.isExpanded}
        onSetExpanded={setExpanded}
      />
    );
  };

  const renderRow = ({item: row, index}) => (
    <GroupedRow
      isFirst={index === 0}
      isLast={index === rows.length - 1}
      hasDivider={rows[index + 1]?.depth === 0}>
      <View style={getIndentStyle(row.depth)}>{renderContent(row)}</View>
    </GroupedRow>
  );

  const renderEmptyState = () => {
    if (data) {
      return (
        <StatePanel
          icon="people-outline"
          title={t('directory.emptyChart.title')}
          message={t('directory.emptyChart.message')}
        />
      );
    }
    return settledError ? (
      <ErrorState error={settledError} onRetry={refetch} />
    ) : (
      <Skeleton />
    );
  };

  return (
    <>
      {subscribedIds.map(id => (
        <MemberListSubscription key={id} departmentId={id} />
      ))}
      <RefreshFailure
        error={data && (settledError ?? memberRefreshError)}
        onRetry={refreshTree}
      />
      <FlatList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListEmptyComponent={renderEmptyState()}
        refreshControl={<PullToRefresh onRefresh={refreshTree} />}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </>
  );
};

export default memo(OrganizationTree);

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
