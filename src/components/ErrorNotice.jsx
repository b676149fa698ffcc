import {useErrorText} from '../hooks/useErrorText';
import Notice from './Notice';

/** Shows the text of an API `error`, and renders nothing without one. */
const ErrorNotice = ({error, tone = 'danger'}) => {
  const describeError = useErrorText();
  return error ? <Notice tone={tone} {...describeError(error)} /> : null;
};

export default ErrorNotice;
