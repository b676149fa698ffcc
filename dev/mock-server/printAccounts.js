const organizations = require('./fixtures/organizations.json');
const {TEST_ACCOUNTS, TEST_PASSWORD} = require('./testAccounts');

const printAccounts = () => {
  console.log('\nOrganization codes');
  for (const {code, name, modules} of organizations) {
    const moduleKeys = Object.keys(modules).filter(key => modules[key]);
    console.log(`  ${code.padEnd(13)}${name.en}: ${moduleKeys.join(', ')}`);
  }
  console.log(`\nTest logins (password ${TEST_PASSWORD})`);
  for (const {userId, description} of TEST_ACCOUNTS) {
    console.log(`  ${userId.padEnd(13)}${description}`);
  }
  console.log('');
};

module.exports = {printAccounts};
