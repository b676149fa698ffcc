import {Switch} from 'react-native';
import {useColors} from '../theme/useTheme';
import ListRow from './ListRow';

const SwitchRow = ({value, onChange, ...rowProps}) => {
  const colors = useColors();
  const control = (
    <Switch
      role="switch"
      aria-label={rowProps.title}
      value={value}
      onValueChange={onChange}
      thumbColor={colors.switchThumb}
      trackColor={{false: colors.muted, true: colors.markDone}}
    />
  );
  return <ListRow titleVariant="input" trailing={control} {...rowProps} />;
};

export default SwitchRow;
