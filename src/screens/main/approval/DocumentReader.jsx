import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import ConnectionBanner from '../../../components/ConnectionBanner';
import QueryContent from '../../../components/QueryContent';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import Typography from '../../../components/Typography';
import {useDocument} from '../../../hooks/useDocument';
import {COMPACT_FONT_SCALE, SPACING} from '../../../theme/tokens';
import LoadedDocument from './LoadedDocument';
import {useReadingQueue} from './useReadingQueue';

/** One document, with its position in Pending. */
const DocumentReader = ({documentId, handledCount, onOpenDocument}) => {
  const {t} = useTranslation();
  const query = useDocument(documentId);
  const queue = useReadingQueue(documentId, handledCount);
  const {isInQueue, position, total, nextDocumentId} = queue;
  const positionText = isInQueue && (
    <Typography
      aria-label={t('approval.position', {position, total})}
      variant="secondary"
      color="onHeader"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={styles.position}>
      {position}/{total}
    </Typography>
  );
  return (
    <Screen>
      <ScreenHeader
        title={query.currentData?.templateName ?? t('approval.document')}
        action={positionText}
      />
      <ConnectionBanner />
      <QueryContent query={query}>
        {document => (
          <LoadedDocument
            document={document}
            queue={queue}
            onRefresh={query.refetch}
            onOpenNext={
              nextDocumentId ? () => onOpenDocument(nextDocumentId) : null
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
};

export default DocumentReader;

const styles = StyleSheet.create({position: {marginRight: SPACING.md}});
