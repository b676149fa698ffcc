import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import IconTile from '../../../components/IconTile';
import Typography from '../../../components/Typography';
import {SPACING} from '../../../theme/tokens';
import TemplateTile from './TemplateTile';

/** A template, or with `isDraft` a local draft. A press calls `onPress(value)`. */
const TemplateListRow = ({
  title,
  subtitle,
  category,
  isDraft,
  value,
  onPress,
}) => (
  <Card
    label={`${title}, ${subtitle}`}
    onPress={() => onPress(value)}
    style={styles.card}>
    {isDraft ? (
      <IconTile icon="document-text-outline" tone="warning" />
    ) : (
      <TemplateTile category={category} />
    )}
    <View style={styles.text}>
      <Typography variant="rowTitle" numberOfLines={2}>
        {title}
      </Typography>
      <Typography variant="secondary" color="muted" numberOfLines={2}>
        {subtitle}
      </Typography>
    </View>
    <Icon name="chevron-forward" size={18} color="muted" />
  </Card>
);

export default memo(TemplateListRow);

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', padding: SPACING.md + 2},
  text: {flex: 1, gap: 1},
});
