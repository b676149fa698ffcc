import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import FileTile from '../../../components/FileTile';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useFormatters} from '../../../hooks/useFormatters';
import {selectUpload} from '../../../redux/draftActivitySlice';
import {
  cancelUpload,
  removeAttachment,
  startUpload,
} from '../../../redux/draftAttachmentThunks';
import {RADIUS, SPACING} from '../../../theme/tokens';
import {createThemedStyles} from '../../../theme/useTheme';
import {joinParts} from '../../../utils/text';
import {useDraftErrorText} from './useDraftErrorText';

const DraftAttachmentRow = ({draftId, attachment, isSending}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const {formatFileSize} = useFormatters();
  const describeError = useDraftErrorText();
  const {key, id, name, sizeBytes} = attachment;
  const upload = useSelector(state => selectUpload(state, key));
  const errorText =
    upload?.error &&
    joinParts(t('draft.attachments.failed'), describeError(upload.error).title);
  useAnnouncement(errorText);

  const rowProps = {leading: <FileTile name={name} />, title: name};
  const renderButton = (icon, label, action, isDisabled) => (
    <IconButton
      icon={icon}
      size={20}
      label={label}
      isDisabled={isDisabled}
      onPress={() => dispatch(action)}
    />
  );

  if (upload && !upload.error) {
    const {percent} = upload;
    return (
      <View style={styles.upload}>
        <ListRow
          {...rowProps}
          subtitle={
            percent === undefined
              ? t('draft.attachments.queued')
              : t('draft.attachments.uploading', {percent})
          }
          trailing={renderButton(
            'stop-circle-outline',
            t('draft.attachments.cancel', {name}),
            cancelUpload(key),
          )}
          style={styles.row}
        />
        <View aria-hidden style={styles.track}>
          <View style={[styles.bar, {width: `${percent ?? 0}%`}]} />
        </View>
      </View>
    );
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={
        errorText ??
        joinParts(
          formatFileSize(sizeBytes),
          !id && t('draft.attachments.notUploaded'),
        )
      }
      subtitleColor={errorText ? 'danger' : 'muted'}
      trailing={
        <View style={styles.buttons}>
          {!id &&
            renderButton(
              'refresh',
              t('draft.attachments.retry', {name}),
              startUpload(draftId, key),
            )}
          {renderButton(
            'close',
            t('draft.attachments.remove', {name}),
            removeAttachment(draftId, key),
            isSending,
          )}
        </View>
      }
      style={styles.row}
    />
  );
};

export default memo(DraftAttachmentRow);

const useStyles = createThemedStyles(colors => ({
  upload: {gap: SPACING.sm},
  row: {marginRight: -SPACING.md + 2},
  buttons: {flexDirection: 'row'},
  track: {
    height: 4,
    borderRadius: RADIUS.round,
    backgroundColor: colors.neutralTint,
  },
  bar: {height: 4, borderRadius: RADIUS.round, backgroundColor: colors.info},
}));
