import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import Typography from '../../../components/Typography';
import {RADIUS, SPACING, TOUCH_TARGET} from '../../../theme/tokens';
import {createThemedStyles} from '../../../theme/useTheme';

const MAX_COLLAPSED_NAME_COUNT = 3;

/** The recipients of a message. A long list shows its first name, and expands when pressed. */
const RecipientList = ({names}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const isExpandable = names.length > MAX_COLLAPSED_NAME_COUNT;
  const namesText =
    isExpandable && !isExpanded
      ? t('mail.collapsedRecipients', {name: names[0], count: names.length - 1})
      : names.join(', ');
  const content = (
    <>
      <Typography variant="label" color="secondary">
        {t('mail.to')}
      </Typography>
      <Typography variant="secondary" style={styles.names}>
        {namesText}
      </Typography>
    </>
  );

  if (!isExpandable) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={`${t('mail.to')}, ${namesText}`}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.row}>
      {content}
      <Icon
        name={isExpanded ? 'chevron-up' : 'chevron-down'}
        size={18}
        color="muted"
      />
    </Touchable>
  );
};

export default RecipientList;

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md + 1,
    borderRadius: RADIUS.chip + 2,
    backgroundColor: colors.input,
  },
  names: {flex: 1},
}));
