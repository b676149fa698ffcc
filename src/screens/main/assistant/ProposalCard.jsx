import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import ErrorNotice from '../../../components/ErrorNotice';
import FieldTable from '../../../components/FieldTable';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import {ROUTES} from '../../../config/routes';
import {useFormatters} from '../../../hooks/useFormatters';
import {selectIsOnline} from '../../../redux/connectionSlice';
import {findDraftProblems} from '../../../redux/draftSendThunks';
import {formatFieldValue} from '../../../utils/formatters';
import TemplateTile from '../draft/TemplateTile';
import {useDraftSelector} from '../draft/useDraftSelector';
import {useDraftSend} from '../draft/useDraftSend';

const MIN_CONFIDENCE = 0.7;

/** A proposed draft. Only a complete and confident one can be submitted without the form. */
const ProposalCard = ({draftId, confidence}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const send = useDraftSend(draftId);
  const isOnline = useSelector(selectIsOnline);
  const draft = useDraftSelector(draftId, wholeDraft => wholeDraft);
  const isIncomplete = useSelector(
    state => findDraftProblems(state, draft).length > 0,
  );
  const {template, title, fieldValues, approvers} = draft;
  const needsReview =
    confidence < MIN_CONFIDENCE ||
    draft.droppedValues.length > 0 ||
    Boolean(draft.conflict);
  const openForm = () => navigation.replace(ROUTES.draftForm, {draftId});

  const createRow = (key, label, value) => ({
    key,
    label,
    value: value || t('draft.assistant.missing'),
  });
  const fieldRows = template.fields
    .filter(({key, required}) => required || fieldValues[key])
    .map(field => {
      const value = fieldValues[field.key];
      return createRow(
        `field/${field.key}`,
        field.label,
        value && formatFieldValue(formatters, field, value),
      );
    });
  const lineText = approvers.map(({name}) => name).join(' → ');

  return (
    <Card>
      <ListRow
        leading={<TemplateTile category={template.category} />}
        title={template.name}
        titleVariant="heading"
        subtitle={t('draft.assistant.check')}
      />
      <Divider />
      <FieldTable
        rows={[createRow('title', t('draft.form.title'), title), ...fieldRows]}
      />
      <Divider />
      <FieldTable rows={[createRow('line', t('draft.line.title'), lineText)]} />
      <ErrorNotice error={send.error} />
      {isIncomplete || needsReview ? (
        <>
          <Notice
            tone="warning"
            message={t(
              isIncomplete
                ? 'draft.assistant.incomplete'
                : 'draft.assistant.unsure',
            )}
          />
          <Button label={t('draft.assistant.openForm')} onPress={openForm} />
        </>
      ) : (
        <>
          {!isOnline && !send.error && (
            <Notice
              tone="warning"
              message={t('common.offline.actionsDisabled')}
            />
          )}
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('draft.edit')}
              isDisabled={send.isRunning}
              onPress={openForm}
            />
            <Button
              label={t('draft.assistant.confirm')}
              isLoading={send.isRunning}
              isDisabled={!isOnline && !send.error}
              onPress={() => send.startSend('submit')}
            />
          </ButtonRow>
        </>
      )}
    </Card>
  );
};

export default ProposalCard;
