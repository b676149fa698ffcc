const MAX_TAG_COUNT = 800;

/** The start of `html`, cut before a tag, so that a long body costs no more to show in a card than a short one. */
export const takeLeadingHtml = html => {
  let tagIndex = -1;
  for (let tagCount = 0; tagCount <= MAX_TAG_COUNT; tagCount += 1) {
    tagIndex = html.indexOf('<', tagIndex + 1);
    if (tagIndex < 0) {
      return html;
    }
  }
  return html.slice(0, tagIndex);
};
