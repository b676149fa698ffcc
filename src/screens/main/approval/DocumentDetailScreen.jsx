import DocumentReader from './DocumentReader';

/** The next document replaces this one in the same route, so Back always leads to the box. */
const DocumentDetailScreen = ({navigation, route}) => {
  const {documentId, handledCount = 0} = route.params;
  return (
    <DocumentReader
      key={documentId}
      documentId={documentId}
      handledCount={handledCount}
      onOpenDocument={id =>
        navigation.setParams({documentId: id, handledCount: handledCount + 1})
      }
    />
  );
};

export default DocumentDetailScreen;
