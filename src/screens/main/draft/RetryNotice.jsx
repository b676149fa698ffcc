import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';

/** A failure, with Retry beside it when `onRetry` is given. */
const RetryNotice = ({title, message, onRetry}) => {
  const {t} = useTranslation();
  return (
    <Row gap="xs">
      <View style={styles.notice}>
        <Notice tone="danger" title={title} message={message} />
      </View>
      {onRetry && (
        <Button variant="link" label={t('common.retry')} onPress={onRetry} />
      )}
    </Row>
  );
};

export default RetryNotice;

const styles = StyleSheet.create({notice: {flex: 1}});
