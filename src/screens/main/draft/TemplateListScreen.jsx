import {useIsFocused} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import ErrorState from '../../../components/ErrorState';
import PullToRefresh from '../../../components/PullToRefresh';
import RefreshFailure from '../../../components/RefreshFailure';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SectionTitle from '../../../components/SectionTitle';
import Skeleton from '../../../components/Skeleton';
import StatePanel from '../../../components/StatePanel';
import {createDraft} from '../../../redux/draftThunks';
import {selectOwnDrafts} from '../../../redux/localDraftsSlice';
import {SPACING} from '../../../theme/tokens';
import {needsDesktop} from '../../../utils/draftRules';
import {joinParts, normalizeText} from '../../../utils/text';
import TemplateListHeader from './TemplateListHeader';
import TemplateListRow from './TemplateListRow';
import {useOpenDraft} from './useOpenDraft';
import {useTemplates} from './useTemplates';

const describeTemplate = (t, template) =>
  needsDesktop(template)
    ? t('draft.desktopOnly.title')
    : template.fields.map(({label}) => label).join(', ') ||
      t('draft.list.noFields');

const createSection = (heading, rows) =>
  rows.length > 0 ? [{key: heading, heading}, ...rows] : [];

const renderItem = ({item: {key, heading, ...rowProps}}) =>
  heading ? (
    <SectionTitle>{heading}</SectionTitle>
  ) : (
    <TemplateListRow {...rowProps} />
  );

const TemplateListScreen = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const openDraft = useOpenDraft();
  const isFocused = useIsFocused();
  const {bottom} = useSafeAreaInsets();
  const {templates, error, isFetching, refetch} = useTemplates();
  const settledError = isFetching ? undefined : error;
  // Under an open form the list ignores changes, or every keystroke would render it.
  const drafts = useSelector(
    selectOwnDrafts,
    (previous, next) => !isFocused || previous === next,
  );

  const startDraft = useCallback(
    template => openDraft(dispatch(createDraft(template))),
    [dispatch, openDraft],
  );

  const draftRows = drafts.map(draft => ({
    key: `draft/${draft.id}`,
    isDraft: true,
    title: normalizeText(draft.title) || t('draft.list.untitled'),
    subtitle: joinParts(draft.template.name, t('draft.list.keptOnPhone')),
    value: draft.id,
    onPress: openDraft,
  }));
  const templateRows = (templates ?? []).map(template => ({
    key: `template/${template.id}`,
    category: template.category,
    title: template.name,
    subtitle: describeTemplate(t, template),
    value: template,
    onPress: startDraft,
  }));

  const renderTemplateState = () => {
    if (templates) {
      return (
        <StatePanel
          icon="documents-outline"
          title={t('draft.list.emptyTitle')}
          message={t('draft.list.emptyMessage')}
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
    <Screen>
      <ScreenHeader isModal title={t('approval.newDraft')} />
      <RefreshFailure error={templates && settledError} onRetry={refetch} />
      <FlatList
        data={[
          ...createSection(t('draft.list.continueWriting'), draftRows),
          ...createSection(t('draft.list.forms'), templateRows),
        ]}
        renderItem={renderItem}
        ListHeaderComponent={TemplateListHeader}
        ListFooterComponent={
          templateRows.length === 0 ? renderTemplateState() : null
        }
        ListFooterComponentStyle={styles.footer}
        refreshControl={<PullToRefresh onRefresh={refetch} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[
          styles.content,
          {paddingBottom: bottom + SPACING.lg},
        ]}
      />
    </Screen>
  );
};

export default TemplateListScreen;

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: SPACING.sm + 2, paddingHorizontal: SPACING.lg},
  footer: {flexGrow: 1},
});
