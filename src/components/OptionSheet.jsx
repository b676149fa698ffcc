import BottomSheet from './BottomSheet';
import OptionList from './OptionList';
import SheetHeader from './SheetHeader';

/** Offers `options`, `[{value, label, icon?}]`, and calls `onSelect` once it has closed. Without `value` it is a menu. */
const OptionSheet = ({title, onClose, ...listProps}) => (
  <BottomSheet onClose={onClose} header={<SheetHeader title={title} />}>
    <OptionList {...listProps} />
  </BottomSheet>
);

export default OptionSheet;
