import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Gradient from '../../../components/Gradient';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Typography from '../../../components/Typography';
import {ROUTES} from '../../../config/routes';
import {RADIUS, SPACING} from '../../../theme/tokens';
import RequestField from './RequestField';

/** The card above the templates that leads to the assistant. */
const AssistantPrompt = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  return (
    <Gradient style={styles.card}>
      <Row>
        <Icon name="sparkles" size={18} color="onHeader" />
        <Typography variant="bodyStrong" color="onHeader" style={styles.title}>
          {t('draft.assistant.prompt')}
        </Typography>
      </Row>
      <RequestField
        icon="arrow-forward-circle"
        placeholder={t('draft.assistant.examples.leave')}
        value={text}
        onChangeText={setText}
        onSend={requestText =>
          navigation.navigate(ROUTES.assistant, {requestText})
        }
      />
    </Gradient>
  );
};

export default AssistantPrompt;

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm + 2,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  title: {flex: 1},
});
