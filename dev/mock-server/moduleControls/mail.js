const createMailControls = () => ({});

module.exports = {createMailControls};
