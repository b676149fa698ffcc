import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import Typography from '../../../components/Typography';
import {useFormatters} from '../../../hooks/useFormatters';
import {RADIUS, SPACING} from '../../../theme/tokens';
import {useColors} from '../../../theme/useTheme';
import {describeEventTime} from './describeEventTime';
import {describeScope} from './eventScopes';

const EventRow = ({event, onOpen}) => {
  const {t} = useTranslation();
  const colors = useColors();
  const timeText = describeEventTime(t, useFormatters(), event);
  const {label, tone, markColor} = describeScope(t, event.scope);
  return (
    <Card
      label={[event.title, timeText, label].join(', ')}
      onPress={() => onOpen(event)}
      style={styles.card}>
      <View style={[styles.bar, {backgroundColor: colors[markColor]}]} />
      <View style={styles.text}>
        <Typography variant="rowTitle" numberOfLines={2}>
          {event.title}
        </Typography>
        <Typography variant="secondary" color="secondary">
          {timeText}
        </Typography>
      </View>
      <Chip label={label} tone={tone} />
    </Card>
  );
};

export default memo(EventRow);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.sm + 2,
    padding: SPACING.md,
  },
  bar: {alignSelf: 'stretch', width: 4, borderRadius: RADIUS.round},
  text: {flex: 1},
});
