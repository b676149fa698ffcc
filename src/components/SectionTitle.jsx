import {StyleSheet} from 'react-native';
import {SPACING} from '../theme/tokens';
import Typography from './Typography';

const SectionTitle = ({children}) => (
  <Typography
    role="heading"
    variant="label"
    color="secondary"
    style={styles.title}>
    {children}
  </Typography>
);

export default SectionTitle;

const styles = StyleSheet.create({title: {marginTop: SPACING.xs}});
