import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import {useErrorText} from '../../../hooks/useErrorText';
import {useColors} from '../../../theme/useTheme';
import {joinParts} from '../../../utils/text';

/** One document of a batch. `result` is `{error?}` once the server has answered. */
const BatchResultRow = ({summary, result, isRunning}) => {
  const {t} = useTranslation();
  const colors = useColors();
  const describeError = useErrorText();
  if (!result) {
    return (
      <ListRow
        title={summary.title}
        subtitle={joinParts(summary.drafter.name, summary.summaryText)}
        trailing={
          isRunning && (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.muted}
            />
          )
        }
      />
    );
  }
  const color = result.error ? 'danger' : 'success';
  return (
    <ListRow
      title={summary.title}
      subtitle={
        result.error
          ? describeError(result.error).title
          : t('approval.approve.done')
      }
      subtitleColor={color}
      trailing={
        <Icon
          name={result.error ? 'alert-circle' : 'checkmark-circle'}
          size={22}
          color={color}
        />
      }
    />
  );
};

export default memo(BatchResultRow);
