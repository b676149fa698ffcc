import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {MAX_TITLE_LENGTH} from '../../../config/limits';
import {selectAttachmentLimits} from '../../../redux/draftAttachmentThunks';
import {findDraftProblems} from '../../../redux/draftSendThunks';
import {editDraft} from '../../../redux/draftThunks';
import {selectDraft} from '../../../redux/localDraftsSlice';
import {getFieldName, groupDigits} from '../../../utils/draftRules';
import {listFieldValues} from '../../../utils/templateChanges';

const NAMES_BY_REQUEST_PROPERTY = new Map([
  ['title', 'title'],
  ['bodyText', 'bodyText'],
  ['approverIds', 'approvers'],
  ['attachmentIds', 'attachments'],
]);

const toFormValues = draft => ({
  title: draft.title,
  bodyText: draft.bodyText,
  urgent: draft.urgent,
  approvers: draft.approvers,
  ...Object.fromEntries(
    listFieldValues(draft).map((value, index) => [
      getFieldName(index),
      draft.template.fields[index].type === 'number'
        ? groupDigits(value)
        : value,
    ]),
  ),
});

const toDraftContent = (values, fields) => ({
  title: values.title,
  bodyText: values.bodyText,
  urgent: values.urgent,
  approvers: values.approvers,
  fieldValues: Object.fromEntries(
    fields.map(({key}, index) => [key, values[getFieldName(index)]]),
  ),
});

/** The form's name for a key of the server's `fieldErrors`, or undefined when no input matches it. */
export const findInputName = (key, fields) => {
  const index = fields.findIndex(field => field.key === key);
  return index >= 0 ? getFieldName(index) : NAMES_BY_REQUEST_PROPERTY.get(key);
};

/**
 * A react-hook-form form that starts from a local draft, and writes every change back to it.
 * It reads the store without subscribing, so that a keystroke renders only its own field.
 */
export const useDraftForm = draftId => {
  const {t} = useTranslation();
  const store = useStore();
  const [initialDraft] = useState(() => selectDraft(store.getState(), draftId));
  const {fields} = initialDraft.template;

  const validateValues = values => {
    const state = store.getState();
    const problems = findDraftProblems(state, {
      ...(selectDraft(state, draftId) ?? initialDraft),
      ...toDraftContent(values, fields),
    });
    const limits = {
      maxTitleLength: MAX_TITLE_LENGTH,
      ...selectAttachmentLimits(state),
    };
    const errors = problems.map(({name, code}) => [
      name,
      {type: code, message: t(`draft.problems.${code}`, limits)},
    ]);
    return {values, errors: Object.fromEntries(errors)};
  };
  const form = useForm({
    defaultValues: toFormValues(initialDraft),
    resolver: validateValues,
    shouldFocusError: false,
  });

  const {subscribe} = form;
  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: ({type, values}) => {
          if (type === 'change') {
            store.dispatch(editDraft(draftId, toDraftContent(values, fields)));
          }
        },
      }),
    [subscribe, store, draftId, fields],
  );

  return {form, fields};
};
