import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import OptionSheet from '../../../components/OptionSheet';
import PickerField from '../../../components/PickerField';
import {describeScope, SCOPES} from './eventScopes';

/** The `scope` of the form `control`. */
const ScopeField = ({control}) => {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'scope'});
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('calendar.form.scope')}
        text={describeScope(t, field.value).label}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('calendar.form.scope')}
          options={SCOPES.map(({scope, icon}) => ({
            value: scope,
            label: t(`calendar.scopes.${scope}`),
            icon,
          }))}
          value={field.value}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default ScopeField;
