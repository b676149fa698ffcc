const createDirectoryControls = () => ({});

module.exports = {createDirectoryControls};
