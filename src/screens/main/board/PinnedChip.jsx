import {useTranslation} from 'react-i18next';
import Chip from '../../../components/Chip';

const PinnedChip = () => {
  const {t} = useTranslation();
  return <Chip tone="warning" icon="megaphone" label={t('board.pinned')} />;
};

export default PinnedChip;
