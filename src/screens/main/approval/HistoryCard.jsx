import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Card from '../../../components/Card';
import Typography from '../../../components/Typography';
import {useFormatters} from '../../../hooks/useFormatters';
import {RADIUS, SPACING} from '../../../theme/tokens';
import {createThemedStyles, useColors} from '../../../theme/useTheme';
import {joinParts} from '../../../utils/text';

const DOT_COLORS = {approved: 'markDone', rejected: 'badge'};

const HistoryCard = ({history}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const {formatDateTime} = useFormatters();

  const renderEntry = ({action, actorName, actedAt, comment}, index) => (
    <View key={index} accessible style={styles.entry}>
      <View style={styles.rail}>
        <View
          style={[
            styles.dot,
            {backgroundColor: colors[DOT_COLORS[action] ?? 'muted']},
          ]}
        />
        {index < history.length - 1 && <View style={styles.line} />}
      </View>
      <View style={styles.text}>
        <Typography variant="bodyStrong">
          {joinParts(
            t(`approval.history.actions.${action}`, {defaultValue: action}),
            actorName,
          )}
        </Typography>
        <Typography variant="secondary" color="muted">
          {formatDateTime(actedAt)}
        </Typography>
        {comment ? (
          <Typography variant="secondary" color="secondary">
            {comment}
          </Typography>
        ) : null}
      </View>
    </View>
  );

  return history.length > 0 ? (
    <Card title={t('approval.history.title')}>{history.map(renderEntry)}</Card>
  ) : null;
};

export default HistoryCard;

const useStyles = createThemedStyles(colors => ({
  entry: {flexDirection: 'row', gap: SPACING.md},
  rail: {alignItems: 'center', gap: SPACING.xs, paddingTop: 6},
  dot: {width: 9, height: 9, borderRadius: RADIUS.round},
  line: {
    flex: 1,
    width: 1,
    marginBottom: -SPACING.md,
    backgroundColor: colors.border,
  },
  text: {flex: 1},
}));
