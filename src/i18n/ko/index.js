import approval from './approval.json';
import auth from './auth.json';
import board from './board.json';
import calendar from './calendar.json';
import common from './common.json';
import directory from './directory.json';
import draft from './draft.json';
import errors from './errors.json';
import mail from './mail.json';
import settings from './settings.json';

export default {
  approval,
  auth,
  board,
  calendar,
  common,
  directory,
  draft,
  errors,
  mail,
  settings,
};
