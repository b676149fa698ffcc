import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {SPACING, TOUCH_TARGET} from '../../theme/tokens';
import Icon from '../Icon';
import Touchable from '../Touchable';
import Typography from '../Typography';

const DepartmentRow = ({
  department: {id, name, memberCount},
  isExpanded,
  onSetExpanded,
}) => {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const hasCount = typeof memberCount === 'number';
  return (
    <Touchable
      label={
        hasCount ? t('directory.department', {name, count: memberCount}) : name
      }
      aria-expanded={isExpanded}
      onPress={() => onSetExpanded(id, !isExpanded)}
      style={styles.row}>
      <Icon
        name={isExpanded ? 'chevron-down' : 'chevron-forward'}
        size={16}
        color="secondary"
      />
      <Typography variant="bodyStrong" style={styles.name}>
        {name}
      </Typography>
      {hasCount && (
        <Typography variant="secondary" color="muted">
          {formatNumber(String(memberCount))}
        </Typography>
      )}
    </Touchable>
  );
};

export default memo(DepartmentRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET + SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  name: {flex: 1},
});
