import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import {useKeyboardVisibility} from '../../../hooks/useKeyboardVisibility';

/**
 * A failure, with Retry beside it when `onRetry` is given. While the keyboard is
 * open it omits `message`, which on a small phone would leave no space for the input.
 */
const FailureNotice = ({title, message, onRetry}) => {
  const {t} = useTranslation();
  const isKeyboardVisible = useKeyboardVisibility();
  return (
    <Row gap="xs">
      <View style={styles.notice}>
        <Notice
          tone="danger"
          title={title}
          message={isKeyboardVisible ? null : message}
        />
      </View>
      {onRetry && (
        <Button variant="link" label={t('common.retry')} onPress={onRetry} />
      )}
    </Row>
  );
};

export default FailureNotice;

const styles = StyleSheet.create({notice: {flex: 1}});
