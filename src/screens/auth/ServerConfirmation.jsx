import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import Typography from '../../components/Typography';
import {trustServer} from '../../redux/serverThunks';
import {RADIUS, SPACING} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/useTheme';
import {formatServerAddress} from '../../utils/serverAddress';
import OrganizationLogo from './OrganizationLogo';

const groupByFour = pin => pin.match(/.{1,4}/g).join(' ');

const ServerConfirmation = ({profile, onCancel}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  return (
    <>
      <Typography role="heading" variant="heading">
        {t('auth.setup.confirmTitle')}
      </Typography>
      <ListRow
        leading={<OrganizationLogo profile={profile} size={56} />}
        title={profile.orgName}
        titleVariant="heading"
        subtitle={formatServerAddress(profile.baseUrl)}
      />
      <View style={styles.keyBox}>
        <Row>
          <Icon name="shield-checkmark" size={18} color="success" />
          <Typography variant="bodyStrong">
            {t('auth.setup.serverKey')}
          </Typography>
        </Row>
        <Typography selectable style={styles.key}>
          {groupByFour(profile.pinnedKeyHashes[0])}
        </Typography>
        <Typography variant="secondary" color="secondary">
          {t('auth.setup.serverKeyHint')}
        </Typography>
      </View>
      <View style={styles.actions}>
        <Button
          label={t('auth.setup.trust')}
          onPress={() => dispatch(trustServer(profile))}
        />
        <Button
          variant="text"
          label={t('auth.setup.useAnother')}
          onPress={onCancel}
        />
      </View>
    </>
  );
};

export default ServerConfirmation;

const useStyles = createThemedStyles(colors => ({
  keyBox: {
    gap: SPACING.sm,
    padding: SPACING.md + 2,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  // Pretendard's ss06 set tells I from l and O from 0.
  key: {letterSpacing: 0.6, fontVariant: ['stylistic-six']},
  actions: {gap: SPACING.xs, marginBottom: -SPACING.sm},
}));
