import {StyleSheet} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import Icon from './Icon';
import Row from './Row';
import Typography from './Typography';

const FieldError = ({message}) => {
  useAnnouncement(message);
  return (
    <Row gap="xs" style={styles.fill}>
      <Icon name="alert-circle" size={16} color="danger" />
      <Typography
        role="alert"
        variant="secondary"
        color="danger"
        style={styles.fill}>
        {message}
      </Typography>
    </Row>
  );
};

export default FieldError;

const styles = StyleSheet.create({fill: {flexShrink: 1}});
