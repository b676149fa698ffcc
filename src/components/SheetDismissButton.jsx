import {useTranslation} from 'react-i18next';
import {useSheetDismiss} from '../hooks/useSheetDismiss';
import Button from './Button';

const SheetDismissButton = buttonProps => {
  const {t} = useTranslation();
  return (
    <Button
      variant="secondary"
      label={t('common.cancel')}
      onPress={useSheetDismiss()}
      {...buttonProps}
    />
  );
};

export default SheetDismissButton;
