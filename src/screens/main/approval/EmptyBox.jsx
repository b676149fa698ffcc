import {useTranslation} from 'react-i18next';
import BrandMark from '../../../components/BrandMark';
import StatePanel from '../../../components/StatePanel';

const EmptyBox = ({box, isSearch}) => {
  const {t} = useTranslation();
  return (
    <StatePanel
      icon={isSearch ? 'search-outline' : 'file-tray-outline'}
      illustration={
        box === 'pending' && !isSearch ? (
          <BrandMark size={48} color="success" />
        ) : undefined
      }
      title={t('approval.empty.title')}
      message={t(isSearch ? 'approval.search.empty' : `approval.empty.${box}`)}
    />
  );
};

export default EmptyBox;
