import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import OptionSheet from '../../../components/OptionSheet';
import PickerField from '../../../components/PickerField';

const FormSelectField = ({control, name, label, isRequired, options}) => {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        isRequired={isRequired}
        icon="chevron-down"
        text={field.value}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={[
            ...(isRequired ? [] : [{value: '', label: t('draft.form.none')}]),
            ...options.map(value => ({value, label: value})),
          ]}
          value={field.value}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default FormSelectField;
