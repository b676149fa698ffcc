const createDraftControls = () => ({});

module.exports = {createDraftControls};
