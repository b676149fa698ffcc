import {useEffect, useState} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import FieldError from '../../../components/FieldError';
import Notice from '../../../components/Notice';
import OptionSheet from '../../../components/OptionSheet';
import Typography from '../../../components/Typography';
import {useAsyncTask} from '../../../hooks/useAsyncTask';
import {useFormatters} from '../../../hooks/useFormatters';
import {
  pickAttachments,
  selectAttachmentLimits,
} from '../../../redux/draftAttachmentThunks';
import DraftAttachmentRow from './DraftAttachmentRow';
import {useDraftSelector} from './useDraftSelector';

const SOURCE_ICONS = {
  pickFiles: 'folder-open-outline',
  pickPhotos: 'images-outline',
  takePhoto: 'camera-outline',
};
const PICKER_ERROR_CODES = ['permission', 'camera_unavailable'];

const DraftAttachmentsCard = ({ref, form, draftId, isSending}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {formatFileSize} = useFormatters();
  const attachments = useDraftSelector(draftId, draft => draft.attachments);
  const {maxAttachmentCount, maxAttachmentBytes} = useSelector(
    selectAttachmentLimits,
  );
  const {control, clearErrors} = form;
  const {errors} = useFormState({control, name: 'attachments', exact: true});
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [refusals, setRefusals] = useState([]);
  const pickTask = useAsyncTask(async source => {
    setRefusals([]);
    setRefusals(await dispatch(pickAttachments(draftId, source)));
  });

  // The attachments are not a form value, so no edit revalidates them.
  useEffect(
    () => () => clearErrors('attachments'),
    [attachments.length, clearErrors],
  );

  const limits = {
    maxAttachmentCount,
    maxSize: formatFileSize(maxAttachmentBytes),
  };
  const isFull = attachments.length >= maxAttachmentCount;
  const pickerErrorCode = PICKER_ERROR_CODES.includes(pickTask.error?.code)
    ? pickTask.error.code
    : 'other';
  const title = (
    <>
      {t('common.attachments.title')}
      <Typography variant="label" color="muted">
        {`  ${attachments.length}/${maxAttachmentCount}`}
      </Typography>
    </>
  );

  return (
    <Card
      ref={ref}
      title={title}
      action={
        <Button
          variant="link"
          label={t('draft.attachments.add')}
          accessibilityLabel={t('draft.attachments.addLabel')}
          isLoading={pickTask.isRunning}
          isDisabled={isFull || isSending}
          onPress={() => {
            Keyboard.dismiss();
            setIsChoosingSource(true);
          }}
        />
      }>
      {attachments.map(attachment => (
        <DraftAttachmentRow
          key={attachment.key}
          draftId={draftId}
          attachment={attachment}
          isSending={isSending}
        />
      ))}
      {(isFull || attachments.length === 0) && (
        <Typography variant="secondary" color="muted">
          {t('draft.attachments.limits', limits)}
        </Typography>
      )}
      {refusals.length > 0 && (
        <Notice
          tone="warning"
          title={t('draft.attachments.refused')}
          message={refusals
            .map(({name, reason}) =>
              t(`draft.attachments.refusals.${reason}`, {name, ...limits}),
            )
            .join('\n')}
        />
      )}
      {pickTask.error && (
        <FieldError
          message={t(`draft.attachments.pickerErrors.${pickerErrorCode}`)}
        />
      )}
      {errors.attachments && (
        <FieldError message={errors.attachments.message} />
      )}
      {isChoosingSource && (
        <OptionSheet
          title={t('draft.attachments.addLabel')}
          options={Object.entries(SOURCE_ICONS).map(([value, icon]) => ({
            value,
            icon,
            label: t(`draft.attachments.sources.${value}`),
          }))}
          onSelect={pickTask.run}
          onClose={() => setIsChoosingSource(false)}
        />
      )}
    </Card>
  );
};

export default DraftAttachmentsCard;
