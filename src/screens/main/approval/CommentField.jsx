import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import FormTextField from '../../../components/FormTextField';
import {MAX_COMMENT_LENGTH} from '../../../config/limits';
import {findCommentProblem} from '../../../utils/approvalRules';
import {countCodePoints, normalizeText} from '../../../utils/text';

const formatCounter = comment =>
  `${countCodePoints(normalizeText(comment))}/${MAX_COMMENT_LENGTH}`;

/** The `comment` of the form `control`: required to reject, optional to approve. */
const CommentField = ({control, isRejection, drafterName}) => {
  const {t} = useTranslation();
  const validate = comment => {
    const problem = findCommentProblem(comment, {isRequired: isRejection});
    return problem
      ? t(`approval.comment.${problem}`, {limit: MAX_COMMENT_LENGTH})
      : true;
  };
  const fieldProps = isRejection
    ? {
        label: t('approval.comment.rejectLabel', {name: drafterName}),
        placeholder: t('approval.comment.rejectPlaceholder'),
        formatCounter,
      }
    : {
        label: t('approval.comment.optional'),
        placeholder: t('approval.comment.optional'),
        isLabelHidden: true,
        style: styles.short,
      };
  return (
    <FormTextField
      control={control}
      name="comment"
      rules={{validate}}
      multiline
      {...fieldProps}
    />
  );
};

export default CommentField;

const styles = StyleSheet.create({short: {minHeight: 50}});
