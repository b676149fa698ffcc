import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';
import FormTextField from '../../../components/FormTextField';
import Notice from '../../../components/Notice';
import Typography from '../../../components/Typography';
import {SPACING} from '../../../theme/tokens';
import FormDateField from './FormDateField';
import FormSelectField from './FormSelectField';

// The decimal keypad of iOS has no minus sign.
const NUMBER_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** The input for one `field` of a template. A date opens on the value of the input `previousName`. */
const TemplateField = ({control, name, previousName, field}) => {
  const {t} = useTranslation();
  const {type, label, required, options, unit} = field;
  const inputProps = {control, name, label, isRequired: required};
  switch (type) {
    case 'date':
      return <FormDateField {...inputProps} previousName={previousName} />;
    case 'select':
      return <FormSelectField {...inputProps} options={options} />;
    case 'text':
    case 'number':
      return (
        <FormTextField
          {...inputProps}
          keyboardType={type === 'number' ? NUMBER_KEYBOARD : 'default'}
          trailing={
            unit ? (
              <Typography color="muted" style={styles.unit}>
                {unit}
              </Typography>
            ) : null
          }
        />
      );
    default:
      return (
        <Notice
          tone="neutral"
          title={label}
          message={t('draft.problems.unsupported')}
        />
      );
  }
};

export default TemplateField;

const styles = StyleSheet.create({unit: {marginRight: SPACING.md + 2}});
