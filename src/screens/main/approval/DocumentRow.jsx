import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Typography from '../../../components/Typography';
import {useRecentInstantText} from '../../../hooks/useFormatters';
import {SPACING} from '../../../theme/tokens';
import {createThemedStyles} from '../../../theme/useTheme';
import {
  canActOn,
  joinApproverNames,
  listCurrentSteps,
} from '../../../utils/approvalRules';
import {joinParts} from '../../../utils/text';
import {describeStatus} from './describeStatus';
import StepProgress from './StepProgress';

/** A row of a box. It is a checkbox when `isSelected` is a boolean. */
const DocumentRow = ({summary, memberId, isSelected, onPress}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {title, templateName, drafter, urgent, attachmentCount, summaryText} =
    summary;
  const isCheckbox = isSelected !== undefined;
  const status = describeStatus(t, summary, memberId);
  const byline = joinParts(
    drafter.name,
    drafter.deptName,
    useRecentInstantText(summary.createdAt),
  );
  const currentApproverNames = canActOn(summary, memberId)
    ? ''
    : joinApproverNames(listCurrentSteps(summary));
  const currentApproverText =
    currentApproverNames &&
    t('approval.withApprover', {names: currentApproverNames});
  const spokenParts = [
    title,
    urgent && t('approval.urgent'),
    status.label,
    currentApproverText,
    templateName,
    summaryText,
    byline,
    attachmentCount > 0 &&
      t('approval.attachmentCount', {count: attachmentCount}),
  ];

  return (
    <Card
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => onPress(summary)}
      style={[styles.card, isSelected && styles.selected]}>
      {isCheckbox && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'primary' : 'muted'}
        />
      )}
      <View style={styles.content}>
        <Row>
          <Row style={styles.labels}>
            {urgent && (
              <Chip tone="danger" icon="flash" label={t('approval.urgent')} />
            )}
            <Typography
              variant="label"
              color="secondary"
              numberOfLines={1}
              style={styles.templateName}>
              {templateName}
            </Typography>
            {attachmentCount > 0 && (
              <View style={styles.attachments}>
                <Icon name="attach" size={15} color="muted" />
                <Typography variant="secondary" color="muted">
                  {attachmentCount}
                </Typography>
              </View>
            )}
          </Row>
          <Chip {...status} />
        </Row>
        <Typography variant="rowTitle" numberOfLines={2}>
          {title}
        </Typography>
        {summaryText ? (
          <Typography numberOfLines={1}>{summaryText}</Typography>
        ) : null}
        {currentApproverText ? (
          <Typography variant="label" color="info" numberOfLines={1}>
            {currentApproverText}
          </Typography>
        ) : null}
        <Row>
          <Typography
            variant="secondary"
            color="secondary"
            numberOfLines={2}
            style={styles.byline}>
            {byline}
          </Typography>
          <StepProgress line={summary.line} />
        </Row>
      </View>
    </Card>
  );
};

export default memo(DocumentRow);

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.sm + 2,
    paddingHorizontal: SPACING.md + 2,
    paddingVertical: SPACING.md,
  },
  selected: {borderColor: colors.primary},
  content: {flex: 1, gap: SPACING.xs},
  labels: {flex: 1, flexWrap: 'wrap', rowGap: SPACING.xs},
  templateName: {flexShrink: 1},
  attachments: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -SPACING.xs,
  },
  byline: {flex: 1},
}));
