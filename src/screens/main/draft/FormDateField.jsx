import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import DateField from '../../../components/DateField';
import {SPACING} from '../../../theme/tokens';

const FormDateField = ({control, name, previousName, label, isRequired}) => {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const suggestedValue = useWatch({control, name: previousName, exact: true});
  return (
    <>
      <DateField
        label={label}
        isRequired={isRequired}
        value={field.value}
        suggestedValue={suggestedValue}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      {!isRequired && field.value ? (
        <Button
          variant="link"
          label={t('common.clear')}
          accessibilityLabel={t('draft.form.clearField', {label})}
          onPress={() => field.onChange('')}
          style={styles.clear}
        />
      ) : null}
    </>
  );
};

export default FormDateField;

const styles = StyleSheet.create({
  clear: {alignSelf: 'flex-end', marginBottom: -SPACING.md},
});
