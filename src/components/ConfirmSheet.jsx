import {useAsyncTask} from '../hooks/useAsyncTask';
import BottomSheet from './BottomSheet';
import Button from './Button';
import ButtonRow from './ButtonRow';
import ErrorNotice from './ErrorNotice';
import SheetDismissButton from './SheetDismissButton';
import SheetHeader from './SheetHeader';
import Typography from './Typography';

/** Asks before `onConfirm`, which may be asynchronous. It closes on success and shows a rejection. */
const ConfirmSheet = ({
  icon,
  isDestructive,
  title,
  subtitle,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  isAboveLock,
  children,
}) => {
  const confirmTask = useAsyncTask(async () => {
    await onConfirm();
    onClose();
  });
  const footer = (
    <ButtonRow isEven>
      <SheetDismissButton isDisabled={confirmTask.isRunning} />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isLoading={confirmTask.isRunning}
        onPress={confirmTask.run}
      />
    </ButtonRow>
  );
  return (
    <BottomSheet
      isBusy={confirmTask.isRunning}
      isAboveLock={isAboveLock}
      onClose={onClose}
      header={
        <SheetHeader
          icon={icon}
          tone={isDestructive ? 'danger' : 'info'}
          title={title}
          subtitle={subtitle}
          hasCloseButton={false}
        />
      }
      footer={footer}>
      {message ? <Typography color="secondary">{message}</Typography> : null}
      {children}
      <ErrorNotice error={confirmTask.error} />
    </BottomSheet>
  );
};

export default ConfirmSheet;
