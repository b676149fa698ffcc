import {useTranslation} from 'react-i18next';
import BottomBar from '../../../../components/BottomBar';
import Button from '../../../../components/Button';
import {useKeyboardVisibility} from '../../../../hooks/useKeyboardVisibility';
import PickedStepList from './PickedStepList';

/** The picked steps above Done. While the keyboard is open, the steps leave their space to the search results. */
const PickedLineBar = ({line, onChange, onDone}) => {
  const {t} = useTranslation();
  const isKeyboardVisible = useKeyboardVisibility();
  const isEmpty = line.length === 0;
  return (
    <BottomBar hint={isEmpty ? t('directory.picker.emptyHint') : null}>
      {!isEmpty && !isKeyboardVisible && (
        <PickedStepList line={line} onChange={onChange} />
      )}
      <Button
        label={
          isEmpty
            ? t('common.done')
            : t('directory.picker.done', {count: line.length})
        }
        isDisabled={isEmpty}
        onPress={onDone}
      />
    </BottomBar>
  );
};

export default PickedLineBar;
