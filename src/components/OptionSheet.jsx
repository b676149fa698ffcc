import BottomSheet from './BottomSheet';
import OptionList from './OptionList';
import SheetHeader from './SheetHeader';

/** Offers `options`, `[{value, label, icon?}]`. Without `value` it is a menu, which calls `onSelect` once it has closed. */
const OptionSheet = ({title, onClose, ...listProps}) => (
  <BottomSheet onClose={onClose} header={<SheetHeader title={title} />}>
    <OptionList {...listProps} />
  </BottomSheet>
);

export default OptionSheet;
