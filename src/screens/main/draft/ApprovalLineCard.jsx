import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import FieldError from '../../../components/FieldError';
import {ROUTES} from '../../../config/routes';
import {selectRecentLines} from '../../../redux/localDraftsSlice';
import ApproverRow from './ApproverRow';
import {useDraftSelector} from './useDraftSelector';

/** The form's approval line. The picker screen returns its result as the route's `pickedApprovers`. */
const ApprovalLineCard = ({ref, control, draftId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {pickedApprovers} = useRoute().params;
  const {
    field: {value: approvers, onChange},
    fieldState: {error},
  } = useController({control, name: 'approvers'});
  const recentLines = useSelector(selectRecentLines);
  const defaultLine = useDraftSelector(
    draftId,
    draft => draft.template.defaultApprovers,
  );

  useEffect(() => {
    if (pickedApprovers) {
      onChange(pickedApprovers);
      navigation.setParams({pickedApprovers: undefined});
    }
  }, [pickedApprovers, onChange, navigation]);

  const openPicker = () => {
    Keyboard.dismiss();
    navigation.navigate(ROUTES.approvalLinePicker, {
      approvers,
      defaultLine,
      recentLines,
    });
  };

  const hasApprovers = approvers.length > 0;
  return (
    <Card
      ref={ref}
      title={`${t('draft.line.title')} *`}
      action={
        hasApprovers && (
          <Button
            variant="link"
            label={t('draft.edit')}
            accessibilityLabel={t('draft.line.edit')}
            onPress={openPicker}
          />
        )
      }>
      {approvers.map((member, index) => (
        <ApproverRow key={index} member={member} stepNumber={index + 1} />
      ))}
      {!hasApprovers && (
        <Button
          variant="secondary"
          icon="person-add-outline"
          label={t('draft.line.choose')}
          onPress={openPicker}
        />
      )}
      {error && <FieldError message={error.message} />}
    </Card>
  );
};

export default ApprovalLineCard;
