import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import BrandMark from '../../components/BrandMark';
import Card from '../../components/Card';
import Gradient from '../../components/Gradient';
import Screen from '../../components/Screen';
import Typography from '../../components/Typography';
import {useBackButton} from '../../hooks/useBackButton';
import {RADIUS, SPACING} from '../../theme/tokens';
import ServerAddressForm from './ServerAddressForm';
import ServerConfirmation from './ServerConfirmation';

const CARD_OVERLAP = 36;

const ServerSetupScreen = () => {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  const [address, setAddress] = useState('');
  const [profile, setProfile] = useState(null);
  useBackButton(profile !== null, () => setProfile(null));

  return (
    <Screen>
      <Gradient style={{height: top}} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{paddingBottom: bottom + SPACING.lg}}>
        <Gradient style={styles.hero}>
          <BrandMark />
          <View style={styles.titles}>
            <Typography variant="largeTitle" color="onHeader" isCentered>
              {t('common.appName')}
            </Typography>
            <Typography color="onHeaderMuted" isCentered>
              {t('auth.tagline')}
            </Typography>
          </View>
        </Gradient>
        <Card style={styles.card}>
          {profile ? (
            <ServerConfirmation
              profile={profile}
              onCancel={() => setProfile(null)}
            />
          ) : (
            <ServerAddressForm
              address={address}
              onChangeAddress={setAddress}
              onConnected={setProfile}
            />
          )}
        </Card>
      </ScrollView>
    </Screen>
  );
};

export default ServerSetupScreen;

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: 36,
    paddingBottom: CARD_OVERLAP + SPACING.xxl,
  },
  titles: {gap: SPACING.xs},
  card: {
    gap: SPACING.lg,
    marginTop: -CARD_OVERLAP,
    marginHorizontal: SPACING.lg,
    padding: SPACING.xl,
    borderRadius: RADIUS.card + 4,
  },
});
