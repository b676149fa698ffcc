import {StyleSheet} from 'react-native';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import Typography from '../../../components/Typography';
import {BUTTON_HEIGHT, SPACING} from '../../../theme/tokens';

const SettingsRow = ({
  icon,
  title,
  value,
  trailingIcon,
  isDestructive,
  ...rowProps
}) => (
  <ListRow
    leading={
      <Icon name={icon} color={isDestructive ? 'danger' : 'secondary'} />
    }
    title={title}
    titleVariant={isDestructive ? 'rowTitle' : 'input'}
    titleColor={isDestructive ? 'danger' : 'text'}
    label={value ? `${title}, ${value}` : title}
    trailing={
      <>
        {value ? (
          <Typography
            variant="secondary"
            color="secondary"
            style={styles.value}>
            {value}
          </Typography>
        ) : null}
        {trailingIcon && <Icon name={trailingIcon} size={18} color="muted" />}
      </>
    }
    style={styles.row}
    {...rowProps}
  />
);

export default SettingsRow;

const styles = StyleSheet.create({
  row: {minHeight: BUTTON_HEIGHT, paddingVertical: SPACING.sm},
  value: {flexShrink: 1, maxWidth: '56%', textAlign: 'right'},
});
