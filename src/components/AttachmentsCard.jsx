import {useTranslation} from 'react-i18next';
import AttachmentRow from './AttachmentRow';
import Card from './Card';

const AttachmentsCard = ({attachments}) => {
  const {t} = useTranslation();
  if (attachments.length === 0) {
    return null;
  }
  return (
    <Card title={t('common.attachments.title')}>
      {attachments.map(attachment => (
        <AttachmentRow key={attachment.id} attachment={attachment} />
      ))}
    </Card>
  );
};

export default AttachmentsCard;
