import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {departmentMemberList} from '../../api/directoryApi';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useErrorText} from '../../hooks/useErrorText';
import {useFormatters} from '../../hooks/useFormatters';
import {usePagedList} from '../../hooks/usePagedList';
import {SPACING, TOUCH_TARGET} from '../../theme/tokens';
import {useColors} from '../../theme/useTheme';
import Button from '../Button';
import Row from '../Row';
import Typography from '../Typography';

/**
 * The row after a department's loaded members: loading, failed, empty, or Show more.
 * Paging is manual, so that the departments below a large one stay reachable.
 */
const DepartmentStatusRow = ({department}) => {
  const {t} = useTranslation();
  const colors = useColors();
  const {formatNumber} = useFormatters();
  const describeError = useErrorText();
  const {list, items, error, retry, hasNextPage, nextPageTask} = usePagedList(
    departmentMemberList,
    department.id,
    {refetchOnMountOrArgChange: false},
  );
  const failure = list ? nextPageTask.error : error;
  const failureTitle = failure && describeError(failure).title;
  useAnnouncement(failureTitle);

  const renderContent = () => {
    if (failure) {
      return (
        <>
          <Typography variant="secondary" color="secondary">
            {failureTitle}
          </Typography>
          <Button
            variant="link"
            label={t('common.retry')}
            accessibilityLabel={t('directory.retryMembers', {
              name: department.name,
            })}
            onPress={list ? nextPageTask.run : retry}
          />
        </>
      );
    }
    if (!list) {
      return (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.muted}
        />
      );
    }
    if (hasNextPage) {
      return (
        <Button
          variant="link"
          trailingIcon="chevron-down"
          label={t('directory.showMore', {
            total: formatNumber(String(list.totalCount - items.length)),
          })}
          isLoading={nextPageTask.isRunning}
          onPress={nextPageTask.run}
          style={styles.showMore}
        />
      );
    }
    return (
      <Typography variant="secondary" color="muted">
        {t('directory.emptyDepartment')}
      </Typography>
    );
  };

  return <Row style={styles.row}>{renderContent()}</Row>;
};

export default memo(DepartmentStatusRow);

const styles = StyleSheet.create({
  row: {flexWrap: 'wrap', alignContent: 'center', minHeight: TOUCH_TARGET},
  showMore: {flexShrink: 1, marginLeft: -SPACING.sm},
});
