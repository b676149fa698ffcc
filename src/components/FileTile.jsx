import {getExtension} from '../utils/fileNames';
import IconTile from './IconTile';

const MAX_LABEL_LENGTH = 4;
const EXTENSIONS_BY_TONE = {
  danger: ['pdf'],
  info: ['hwp', 'hwpx', 'doc', 'docx'],
  success: ['xls', 'xlsx', 'csv'],
  warning: ['ppt', 'pptx', 'png', 'jpg', 'jpeg'],
};

const FileTile = ({name}) => {
  const extension = getExtension(name);
  const tone = Object.keys(EXTENSIONS_BY_TONE).find(key =>
    EXTENSIONS_BY_TONE[key].includes(extension),
  );
  const hasLabel = extension.length > 0 && extension.length <= MAX_LABEL_LENGTH;
  return (
    <IconTile
      size={40}
      tone={tone}
      text={extension.toUpperCase()}
      icon={hasLabel ? undefined : 'document-outline'}
    />
  );
};

export default FileTile;
