import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import BottomBar from '../../../components/BottomBar';
import Card from '../../../components/Card';
import ErrorState from '../../../components/ErrorState';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollContent from '../../../components/ScrollContent';
import Typography from '../../../components/Typography';
import {useAsyncTask} from '../../../hooks/useAsyncTask';
import {useFormatters} from '../../../hooks/useFormatters';
import {usePlatform} from '../../../hooks/useServices';
import {selectSend} from '../../../redux/draftActivitySlice';
import {proposeDraft} from '../../../redux/draftThunks';
import {RADIUS, SPACING} from '../../../theme/tokens';
import {createThemedStyles, useColors} from '../../../theme/useTheme';
import {countCodePoints} from '../../../utils/text';
import ExamplesCard from './ExamplesCard';
import ProposalCard from './ProposalCard';
import RequestField from './RequestField';

const MAX_REQUEST_LENGTH = 500;

/** Shows the server's proposal for `route.params.requestText`, and then for each later request. */
const AssistantScreen = ({route}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const dispatch = useDispatch();
  const {clock} = usePlatform();
  const {timeZone, toCalendarDate} = useFormatters();
  const [inputText, setInputText] = useState('');
  const [requestText, setRequestText] = useState(route.params.requestText);
  const [proposal, setProposal] = useState(null);
  const isSubmitting = useSelector(
    state => selectSend(state, proposal?.draftId).isRunning,
  );
  const isTooLong = text => countCodePoints(text) > MAX_REQUEST_LENGTH;

  const requestTask = useAsyncTask(async text => {
    setRequestText(text);
    setProposal(null);
    // A refused request returns to the input, where it can be reworded.
    setInputText(isTooLong(text) ? text : '');
    if (isTooLong(text)) {
      return;
    }
    const localDate = toCalendarDate(clock.now());
    try {
      setProposal(
        await dispatch(proposeDraft({requestText: text, localDate, timeZone})),
      );
    } catch (error) {
      setInputText(typedText => typedText || text);
      throw error;
    }
  });

  const sendFirstRequest = useEffectEvent(() => requestTask.run(requestText));
  useEffect(() => {
    sendFirstRequest();
  }, []);

  const renderAnswer = () => {
    const {error} = requestTask;
    if (proposal) {
      return <ProposalCard key={proposal.draftId} {...proposal} />;
    }
    if (isTooLong(requestText) || error?.code === 'unrecognized_request') {
      return (
        <ExamplesCard
          title={
            error
              ? t('draft.assistant.notUnderstood')
              : t('draft.assistant.tooLong', {limit: MAX_REQUEST_LENGTH})
          }
          onSelect={requestTask.run}
        />
      );
    }
    return error ? (
      <ErrorState error={error} onRetry={() => requestTask.run(requestText)} />
    ) : (
      <Card>
        <Row gap="md">
          <ActivityIndicator color={colors.muted} />
          <Typography color="secondary">
            {t('draft.assistant.working')}
          </Typography>
        </Row>
      </Card>
    );
  };

  return (
    <Screen>
      <ScreenHeader title={t('common.modules.ai')} />
      <ScrollContent>
        <View style={styles.request}>
          <Typography color="onPrimary" numberOfLines={8}>
            {requestText}
          </Typography>
        </View>
        {renderAnswer()}
      </ScrollContent>
      <BottomBar>
        <RequestField
          icon="arrow-up-circle"
          placeholder={t('draft.assistant.inputLabel')}
          value={inputText}
          isDisabled={requestTask.isRunning || isSubmitting}
          onChangeText={setInputText}
          onSend={requestTask.run}
        />
      </BottomBar>
    </Screen>
  );
};

export default AssistantScreen;

const useStyles = createThemedStyles(colors => ({
  request: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.md + 2,
    paddingVertical: SPACING.sm + 2,
    borderRadius: RADIUS.sheet - 2,
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: colors.primary,
  },
}));
