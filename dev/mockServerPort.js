/** The plain port that debug builds call. `npm run android` forwards it with adb. */
module.exports = {MOCK_SERVER_PORT: 8091};
