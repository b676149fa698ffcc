const DOCUMENT_LINK = /^dojang:\/\/approval\/([^/?#]+)\/?([?#].*)?$/i;

/** The document id of a `dojang://approval/<id>` link, or null for any other URL. */
export const parseDocumentLink = url => {
  const encodedId = DOCUMENT_LINK.exec(url?.trim())?.[1];
  try {
    const documentId = encodedId && decodeURIComponent(encodedId);
    // A dot segment would change the request's path, even when percent-encoded.
    return documentId && !/^\.\.?$/.test(documentId) ? documentId : null;
  } catch {
    return null;
  }
};
