import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import MemberCard from '../../../components/directory/MemberCard';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import Typography from '../../../components/Typography';
import {useFormatters} from '../../../hooks/useFormatters';
import {selectIsModuleEnabled} from '../../../redux/serverProfileSlice';
import {RADIUS, SPACING} from '../../../theme/tokens';
import {createThemedStyles} from '../../../theme/useTheme';
import {joinParts, preventLineBreaks} from '../../../utils/text';
import ApprovalLineTable from './ApprovalLineTable';
import {describeStatus} from './describeStatus';

const DocumentHeaderCard = ({document, memberId}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDateTime} = useFormatters();
  const hasContacts = useSelector(state =>
    selectIsModuleEnabled(state, 'contacts'),
  );
  const [cardMember, setCardMember] = useState(null);
  const {drafter} = document;

  if (cardMember && !hasContacts) {
    setCardMember(null);
  }

  const renderComment = ({approver, state, comment}, index) => (
    <View
      key={index}
      accessible
      style={[styles.comment, state === 'rejected' && styles.rejection]}>
      <Typography
        variant="label"
        color={state === 'rejected' ? 'danger' : 'secondary'}>
        {joinParts(approver.name, approver.position)}
      </Typography>
      <Typography>{comment}</Typography>
    </View>
  );

  return (
    <Card>
      <Row style={styles.chips}>
        {document.urgent && (
          <Chip tone="danger" icon="flash" label={t('approval.urgent')} />
        )}
        <Chip {...describeStatus(t, document, memberId)} />
        <Typography variant="caption" color="muted" style={styles.number}>
          {document.documentNumber}
        </Typography>
      </Row>
      <Typography role="heading" variant="title">
        {document.title}
      </Typography>
      <ListRow
        leading={<Avatar name={drafter.name} size={38} />}
        title={drafter.name}
        subtitle={joinParts(
          drafter.deptName,
          preventLineBreaks(formatDateTime(document.createdAt)),
        )}
        onPress={hasContacts ? () => setCardMember(drafter) : undefined}
      />
      <ApprovalLineTable
        document={document}
        memberId={memberId}
        onOpenMember={hasContacts ? setCardMember : undefined}
      />
      {document.line.filter(step => step.comment).map(renderComment)}
      {cardMember && (
        <MemberCard member={cardMember} onClose={() => setCardMember(null)} />
      )}
    </Card>
  );
};

export default DocumentHeaderCard;

const useStyles = createThemedStyles(colors => ({
  chips: {flexWrap: 'wrap'},
  number: {marginLeft: 'auto'},
  comment: {
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.chip + 2,
    backgroundColor: colors.input,
  },
  rejection: {backgroundColor: colors.dangerTint},
}));
