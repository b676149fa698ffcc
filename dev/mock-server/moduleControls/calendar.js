const createCalendarControls = () => ({});

module.exports = {createCalendarControls};
