import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useAttachmentDownload} from '../hooks/useAttachmentDownload';
import {useErrorText} from '../hooks/useErrorText';
import {useFormatters} from '../hooks/useFormatters';
import {joinParts} from '../utils/text';
import FileTile from './FileTile';
import Icon from './Icon';
import IconButton from './IconButton';
import ListRow from './ListRow';

const AttachmentRow = ({attachment}) => {
  const {t} = useTranslation();
  const {formatFileSize} = useFormatters();
  const describeError = useErrorText();
  const {run, cancel, isRunning, percent, error} =
    useAttachmentDownload(attachment);
  const errorText =
    error &&
    joinParts(describeError(error).title, t('common.attachments.tapToRetry'));
  useAnnouncement(errorText);

  const {name} = attachment;
  const rowProps = {leading: <FileTile name={name} />, title: name};
  if (isRunning) {
    return (
      <ListRow
        {...rowProps}
        subtitle={t('common.attachments.downloading', {percent})}
        trailing={
          <IconButton
            icon="close"
            size={20}
            label={t('common.attachments.cancelDownload', {name})}
            onPress={cancel}
          />
        }
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={errorText ?? formatFileSize(attachment.sizeBytes)}
      subtitleColor={error ? 'danger' : 'muted'}
      trailing={
        <Icon
          name={error ? 'refresh' : 'chevron-forward'}
          size={18}
          color="muted"
        />
      }
      onPress={run}
    />
  );
};

export default AttachmentRow;
