import {memo} from 'react';
import AttachmentsCard from '../../../components/AttachmentsCard';
import BodyCard from '../../../components/BodyCard';
import Card from '../../../components/Card';
import FieldTable from '../../../components/FieldTable';
import {useFormatters} from '../../../hooks/useFormatters';
import {formatFieldValue} from '../../../utils/formatters';
import DocumentHeaderCard from './DocumentHeaderCard';
import HistoryCard from './HistoryCard';

const DocumentContent = ({document, memberId}) => {
  const formatters = useFormatters();
  const fieldRows = document.fields
    .filter(({key}) => document.fieldValues[key])
    .map(field => ({
      key: field.key,
      label: field.label,
      value: formatFieldValue(
        formatters,
        field,
        document.fieldValues[field.key],
      ),
    }));
  return (
    <>
      <DocumentHeaderCard document={document} memberId={memberId} />
      {fieldRows.length > 0 && (
        <Card>
          <FieldTable rows={fieldRows} />
        </Card>
      )}
      <BodyCard
        html={document.bodyHtml}
        title={document.title}
        moduleKey="approval"
      />
      <AttachmentsCard attachments={document.attachments} />
      <HistoryCard history={document.history} />
    </>
  );
};

export default memo(DocumentContent);
