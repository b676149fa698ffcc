import {isAccessRefused} from '../api/ApiError';
import AttachmentsCard from './AttachmentsCard';
import BodyCard from './BodyCard';
import ConnectionBanner from './ConnectionBanner';
import PullToRefresh from './PullToRefresh';
import QueryContent from './QueryContent';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';
import ScrollContent from './ScrollContent';

/**
 * The screen of an article: a mail message or a board post. It shows
 * `renderHeader(article)`, then the body and the attachments that `query` loads.
 */
const ArticleReader = ({
  moduleKey,
  screenTitle,
  query,
  getTitle,
  renderHeader,
}) => {
  const currentData = isAccessRefused(query.error)
    ? undefined
    : query.currentData;
  return (
    <Screen>
      <ScreenHeader title={screenTitle} />
      <ConnectionBanner />
      <QueryContent query={{...query, currentData}}>
        {article => (
          <ScrollContent
            refreshControl={<PullToRefresh onRefresh={query.refetch} />}>
            {renderHeader(article)}
            <BodyCard
              moduleKey={moduleKey}
              html={article.bodyHtml}
              title={getTitle(article)}
            />
            <AttachmentsCard attachments={article.attachments} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
};

export default ArticleReader;
