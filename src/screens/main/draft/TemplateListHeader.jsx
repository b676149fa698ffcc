import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Notice from '../../../components/Notice';
import {selectIsOnline} from '../../../redux/connectionSlice';
import {selectIsModuleEnabled} from '../../../redux/serverProfileSlice';
import {SPACING} from '../../../theme/tokens';
import AssistantPrompt from '../assistant/AssistantPrompt';
import WriteFailureNotice from './WriteFailureNotice';

const TemplateListHeader = () => {
  const {t} = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const hasAssistant = useSelector(state => selectIsModuleEnabled(state, 'ai'));
  return (
    <View style={(hasAssistant || !isOnline) && styles.header}>
      <WriteFailureNotice />
      {!isOnline && <Notice tone="warning" message={t('draft.list.offline')} />}
      {hasAssistant && <AssistantPrompt />}
    </View>
  );
};

export default TemplateListHeader;

const styles = StyleSheet.create({
  header: {gap: SPACING.md, paddingTop: SPACING.md},
});
