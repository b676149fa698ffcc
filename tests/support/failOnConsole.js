const {format} = require('node:util');

// react-native-modal 13 uses this deprecated module.
const KNOWN_LIBRARY_WARNING = /InteractionManager has been deprecated/;

let messages = [];

const recordMessage = (...parts) => {
  const message = format(...parts);
  if (!KNOWN_LIBRARY_WARNING.test(message)) {
    messages.push(message);
  }
};

beforeEach(() => {
  messages = [];
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
});

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(`The test printed a warning:\n${messages.join('\n')}`);
  }
});
