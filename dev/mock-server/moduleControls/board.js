const createBoardControls = () => ({});

module.exports = {createBoardControls};
