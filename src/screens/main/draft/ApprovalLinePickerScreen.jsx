import {usePreventRemove} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import ConfirmSheet from '../../../components/ConfirmSheet';
import MemberDirectory from '../../../components/directory/MemberDirectory';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SearchField from '../../../components/SearchField';
import {ROUTES} from '../../../config/routes';
import {selectMemberId} from '../../../redux/sessionSlice';
import {SPACING} from '../../../theme/tokens';
import {sanitizeLine} from '../../../utils/draftRules';
import CandidateRow from './picker/CandidateRow';
import {isSameLine, listSuggestions, toggleApprover} from './picker/lineRules';
import PickedLineBar from './picker/PickedLineBar';
import SuggestedLines from './picker/SuggestedLines';

/** Edits the route's `approvers`, and returns them to the draft form as `pickedApprovers`. */
const ApprovalLinePickerScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {approvers, defaultLine, recentLines} = route.params;
  const drafterId = useSelector(selectMemberId);
  const [initialLine] = useState(() => sanitizeLine(approvers, drafterId));
  const [line, setLine] = useState(initialLine);
  const [searchText, setSearchText] = useState('');
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(!isSameLine(line, initialLine), ({data: {action}}) => {
    if (action.payload?.params?.pickedApprovers) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  const returnLine = () =>
    navigation.popTo(ROUTES.draftForm, {pickedApprovers: line}, {merge: true});

  const toggleMember = useCallback(
    member => setLine(currentLine => toggleApprover(currentLine, member)),
    [],
  );

  const renderMember = useCallback(
    (member, {hasDepartmentName}) => (
      <CandidateRow
        member={member}
        hasDepartmentName={hasDepartmentName}
        isDrafter={member.id === drafterId}
        stepNumber={line.findIndex(({id}) => id === member.id) + 1}
        onToggle={toggleMember}
      />
    ),
    [drafterId, line, toggleMember],
  );

  const suggestedLines = useMemo(
    () => (
      <SuggestedLines
        suggestions={listSuggestions({defaultLine, recentLines}, drafterId)}
        line={line}
        onSelect={setLine}
      />
    ),
    [defaultLine, recentLines, drafterId, line],
  );

  return (
    <Screen>
      <ScreenHeader isModal title={t('directory.picker.title')} />
      <View style={styles.search}>
        <SearchField
          label={t('directory.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <MemberDirectory
        searchText={searchText}
        treeHeader={suggestedLines}
        renderMember={renderMember}
      />
      <PickedLineBar line={line} onChange={setLine} onDone={returnLine} />
      {blockedAction && (
        <ConfirmSheet
          isDestructive
          icon="people-outline"
          title={t('directory.picker.discard.title')}
          message={t('directory.picker.discard.message')}
          confirmLabel={t('directory.picker.discard.confirm')}
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
};

export default ApprovalLinePickerScreen;

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});
