/** Appends an event for `memberIds` and wakes the long polls. */
const publishEvent = (organization, {type, id, memberIds}) => {
  organization.events.push({type, id, memberIds});
  organization.eventEmitter.emit('published');
};

module.exports = {publishEvent};
