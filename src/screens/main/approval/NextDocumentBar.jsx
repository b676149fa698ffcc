import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import BottomBar from '../../../components/BottomBar';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Icon from '../../../components/Icon';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import Typography from '../../../components/Typography';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {COMPACT_FONT_SCALE} from '../../../theme/tokens';

const OUTCOMES = {
  approve: {icon: 'checkmark-circle', color: 'success'},
  reject: {icon: 'close-circle', color: 'danger'},
};

/** Shows once a pending document is handled: the outcome, and the way to the next one. */
const NextDocumentBar = ({completedAction, remainingCount, onOpenNext}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const outcome = OUTCOMES[completedAction];
  const outcomeText = outcome && t(`approval.${completedAction}.done`);
  useAnnouncement(outcomeText);
  return (
    <BottomBar>
      {remainingCount === 0 && (
        <Notice tone="success" title={t('approval.cleared.title')} />
      )}
      <ButtonRow>
        {outcome && (
          <Row>
            <Icon name={outcome.icon} size={22} color={outcome.color} />
            <Typography
              variant="bodyStrong"
              color={outcome.color}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.outcome}>
              {outcomeText}
            </Typography>
          </Row>
        )}
        {onOpenNext ? (
          <Button
            trailingIcon="arrow-forward"
            label={t('approval.nextDocument', {remaining: remainingCount})}
            onPress={onOpenNext}
          />
        ) : (
          <Button
            label={t('approval.cleared.action')}
            onPress={navigation.goBack}
          />
        )}
      </ButtonRow>
    </BottomBar>
  );
};

export default NextDocumentBar;

const styles = StyleSheet.create({outcome: {flexShrink: 1}});
