const {createLocalizedText} = require('../localize');

const FIELD_TYPES = ['text', 'number', 'date', 'select'];
const DRAFTER_IDS = ['jiwoo.kim', 'seoyeon.lee', 'haneul.seo'];

const createNumberedText = (names, number) =>
  createLocalizedText(language => `${names[language]} ${number}`);

const createField = index => {
  const type = FIELD_TYPES[index % FIELD_TYPES.length];
  return {
    key: `field${index + 1}`,
    label: createNumberedText({ko: '항목', en: 'Field'}, index + 1),
    type,
    required: false,
    options:
      type === 'select'
        ? [1, 2, 3].map(number =>
            createNumberedText({ko: '선택', en: 'Option'}, number),
          )
        : undefined,
  };
};

const createDraftControls = getOrganization => ({
  /**
   * Adds "Large form" (id `large`) with the optional fields "Field 1" to "Field `fieldCount`", which cycle
   * through text, number, date and select. Its default line has `stepCount` members and none of DRAFTER_IDS.
   */
  addLargeTemplate: ({fieldCount, stepCount}) => {
    const {templates, members} = getOrganization();
    const approverIds = [...members.keys()].filter(
      id => !DRAFTER_IDS.includes(id),
    );
    if (stepCount > approverIds.length) {
      throw new Error(
        `stepCount ${stepCount} exceeds the ${approverIds.length} available members`,
      );
    }
    templates.push({
      id: 'large',
      name: {ko: '대형 양식', en: 'Large form'},
      category: 'general',
      defaultApproverIds: approverIds.slice(0, stepCount),
      fields: Array.from({length: fieldCount}, (_, index) =>
        createField(index),
      ),
    });
  },

  /** Replaces the given properties of a template, as an administrator would. */
  updateTemplate: (templateId, changes) => {
    Object.assign(
      getOrganization().templates.find(({id}) => id === templateId),
      changes,
    );
  },

  /** Deletes the uploads that no document holds. */
  expireUploads: () => {
    const {attachments, documents} = getOrganization();
    const usedIds = [...documents.values()].flatMap(
      document => document.attachmentIds,
    );
    for (const {id, uploaderId} of attachments.values()) {
      if (uploaderId && !usedIds.includes(id)) {
        attachments.delete(id);
      }
    }
  },
});

module.exports = {createDraftControls};
