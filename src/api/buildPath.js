/** A template tag that percent-encodes each value: buildPath`/approvals/${id}`. */
export const buildPath = (segments, ...values) =>
  String.raw({raw: segments}, ...values.map(encodeURIComponent));
