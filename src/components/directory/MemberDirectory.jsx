import {StyleSheet, View} from 'react-native';
import {useSearchQuery} from '../../hooks/useSearchQuery';
import {createThemedStyles} from '../../theme/useTheme';
import MemberSearchResults from './MemberSearchResults';
import OrganizationTree from './OrganizationTree';

/**
 * The organization chart, or the members that match `searchText`. Results cover
 * the chart, which keeps its expanded departments and scroll position.
 * `renderMember(member, {hasDepartmentName})` renders a member's row.
 */
const MemberDirectory = ({searchText, treeHeader, renderMember}) => {
  const styles = useStyles();
  const query = useSearchQuery(searchText);
  return (
    <View style={styles.container}>
      <View aria-hidden={Boolean(query)} style={styles.container}>
        <OrganizationTree header={treeHeader} renderMember={renderMember} />
      </View>
      {query ? (
        <View style={[StyleSheet.absoluteFill, styles.results]}>
          <MemberSearchResults
            key={query}
            query={query}
            renderMember={renderMember}
          />
        </View>
      ) : null}
    </View>
  );
};

export default MemberDirectory;

const useStyles = createThemedStyles(colors => ({
  container: {flex: 1},
  results: {backgroundColor: colors.background},
}));
