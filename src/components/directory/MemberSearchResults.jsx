import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {memberSearchList} from '../../api/directoryApi';
import {usePagedList} from '../../hooks/usePagedList';
import GroupedRow from '../GroupedRow';
import PagedList from '../PagedList';
import StatePanel from '../StatePanel';

const MemberSearchResults = ({query, renderMember}) => {
  const {t} = useTranslation();
  const pagedList = usePagedList(memberSearchList, query);

  const renderRow = ({item: member, index}) => (
    <GroupedRow
      isFirst={index === 0}
      isLast={index === pagedList.items.length - 1}>
      {renderMember(member, {hasDepartmentName: true})}
    </GroupedRow>
  );

  return (
    <PagedList
      pagedList={pagedList}
      renderItem={renderRow}
      emptyState={
        <StatePanel
          icon="search-outline"
          title={t('directory.noMatches.title')}
          message={t('directory.noMatches.message')}
        />
      }
    />
  );
};

export default memo(MemberSearchResults);
