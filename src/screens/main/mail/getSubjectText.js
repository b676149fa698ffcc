import {isBlank} from '../../../utils/text';

export const getSubjectText = (t, {subject}) =>
  isBlank(subject) ? t('mail.noSubject') : subject;
