import {memo} from 'react';
import {View} from 'react-native';
import Avatar from '../../../components/Avatar';
import ListRow from '../../../components/ListRow';
import Typography from '../../../components/Typography';
import {RADIUS} from '../../../theme/tokens';
import {createThemedStyles} from '../../../theme/useTheme';
import {joinParts} from '../../../utils/text';

const ApproverRow = ({member, order}) => {
  const styles = useStyles();
  const subtitle = joinParts(member.position, member.deptName);
  const badge = (
    <View style={styles.badge}>
      <Typography
        variant="captionStrong"
        color="onPrimary"
        allowFontScaling={false}>
        {order}
      </Typography>
    </View>
  );
  return (
    <View accessible aria-label={`${order}. ${member.name}, ${subtitle}`}>
      <ListRow
        leading={<Avatar name={member.name} />}
        title={member.name}
        subtitle={subtitle}
        trailing={badge}
      />
    </View>
  );
};

export default memo(ApproverRow);

const useStyles = createThemedStyles(colors => ({
  badge: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
  },
}));
