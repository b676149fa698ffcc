import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/tokens';
import {isBlank, joinParts} from '../../utils/text';
import Avatar from '../Avatar';
import BottomSheet from '../BottomSheet';
import Divider from '../Divider';
import IconTile from '../IconTile';
import Row from '../Row';
import SheetHeader from '../SheetHeader';
import Typography from '../Typography';
import MemberActions from './MemberActions';

const DETAILS = [
  {key: 'phone', icon: 'call-outline'},
  {key: 'email', icon: 'mail-outline'},
];

/** A sheet with a member's contact details and actions. */
const MemberCard = ({member, onClose}) => {
  const {t} = useTranslation();
  const details = DETAILS.filter(({key}) => !isBlank(member[key] ?? ''));

  const header = (
    <Row gap="md">
      <Avatar name={member.name} size={56} />
      <View style={styles.text}>
        <SheetHeader
          title={member.name}
          subtitle={joinParts(member.position, member.deptName)}
        />
      </View>
    </Row>
  );

  const renderDetail = ({key, icon}) => (
    <Row key={key} accessible gap="md">
      <IconTile icon={icon} size={40} />
      <View style={styles.text}>
        <Typography variant="caption" color="muted">
          {t(`directory.card.${key}`)}
        </Typography>
        <Typography selectable variant="bodyStrong">
          {member[key]}
        </Typography>
      </View>
    </Row>
  );

  return (
    <BottomSheet
      header={header}
      footer={<MemberActions member={member} />}
      onClose={onClose}>
      <Divider />
      <View style={styles.details}>
        {details.length > 0 ? (
          details.map(renderDetail)
        ) : (
          <Typography color="secondary">
            {t('directory.card.noDetails')}
          </Typography>
        )}
      </View>
    </BottomSheet>
  );
};

export default MemberCard;

const styles = StyleSheet.create({
  text: {flex: 1},
  details: {gap: SPACING.md, paddingVertical: SPACING.xs},
});
