import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import IconButton from '../../../../components/IconButton';
import Row from '../../../../components/Row';
import Typography from '../../../../components/Typography';
import {COMPACT_FONT_SCALE, TOUCH_TARGET} from '../../../../theme/tokens';
import StepBadge from './StepBadge';

const PickedStepRow = ({
  member: {name, position},
  stepNumber,
  isLast,
  onMove,
  onRemove,
}) => {
  const {t} = useTranslation();
  return (
    <Row style={styles.row}>
      <Row
        accessible
        aria-label={t('directory.picker.step', {stepNumber, name})}
        style={styles.text}>
        <StepBadge stepNumber={stepNumber} />
        <Typography
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.name}>
          {name}
        </Typography>
        <Typography
          variant="secondary"
          color="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.text}>
          {position}
        </Typography>
      </Row>
      <IconButton
        icon="arrow-up"
        size={20}
        label={t('directory.picker.moveUp', {name})}
        isDisabled={stepNumber === 1}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        size={20}
        label={t('directory.picker.moveDown', {name})}
        isDisabled={isLast}
        onPress={() => onMove(1)}
      />
      <IconButton
        icon="close"
        size={20}
        label={t('directory.picker.remove', {name})}
        onPress={onRemove}
      />
    </Row>
  );
};

export default PickedStepRow;

const styles = StyleSheet.create({
  row: {height: TOUCH_TARGET, gap: 0},
  text: {flex: 1},
  name: {flexShrink: 1},
});
