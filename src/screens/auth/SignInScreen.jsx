import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ChangeServerSheet from '../../components/ChangeServerSheet';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SheetHeader from '../../components/SheetHeader';
import ThemedStatusBar from '../../components/ThemedStatusBar';
import Typography from '../../components/Typography';
import {selectProfile} from '../../redux/serverProfileSlice';
import {RADIUS, SPACING} from '../../theme/tokens';
import {formatServerAddress} from '../../utils/serverAddress';
import OrganizationLogo from './OrganizationLogo';
import SignInForm from './SignInForm';

const SignInScreen = () => {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  const profile = useSelector(selectProfile);
  const isFocused = useIsFocused();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen>
      {isFocused && <ThemedStatusBar />}
      <ScrollContent
        style={{marginTop: top}}
        contentContainerStyle={styles.content}>
        <View style={styles.identity}>
          <OrganizationLogo profile={profile} size={72} />
          <Typography
            role="heading"
            variant="largeTitle"
            isCentered
            style={styles.name}>
            {profile.orgName}
          </Typography>
          <Typography variant="secondary" color="muted" isCentered>
            {formatServerAddress(profile.baseUrl)}
          </Typography>
        </View>
        <Card style={styles.card}>
          <SignInForm />
          <Button
            variant="text"
            label={t('auth.signIn.help')}
            onPress={() => setOpenSheet('help')}
            style={styles.help}
          />
        </Card>
        <Button
          variant="text"
          label={t('auth.changeServer.action')}
          onPress={() => setOpenSheet('changeServer')}
        />
      </ScrollContent>
      {openSheet === 'help' && (
        <BottomSheet
          onClose={closeSheet}
          header={
            <SheetHeader
              icon="help-buoy-outline"
              tone="info"
              title={t('auth.signIn.help')}
              subtitle={profile.orgName}
            />
          }>
          <Typography color="secondary">
            {t('auth.signIn.helpMessage')}
          </Typography>
        </BottomSheet>
      )}
      {openSheet === 'changeServer' && (
        <ChangeServerSheet onClose={closeSheet} />
      )}
    </Screen>
  );
};

export default SignInScreen;

const styles = StyleSheet.create({
  content: {justifyContent: 'center'},
  identity: {alignItems: 'center', gap: SPACING.xs, marginBottom: SPACING.sm},
  name: {marginTop: SPACING.md},
  card: {gap: SPACING.lg, padding: SPACING.xl, borderRadius: RADIUS.card + 4},
  help: {marginVertical: -SPACING.sm},
});
