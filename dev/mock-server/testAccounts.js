/** Every fixture member signs in with their id and this password. */
const TEST_PASSWORD = 'hanul-2468';

const TEST_ACCOUNTS = [
  {userId: 'jiwoo.kim', description: 'director with 12 pending documents'},
  {userId: 'seoyeon.lee', description: 'officer who drafts'},
  {userId: 'taemin.oh', description: 'team lead, first in most approval lines'},
  {userId: 'seojun.yoon', description: 'provost, last in most approval lines'},
  {userId: 'haneul.seo', description: 'new member with no documents'},
  {
    userId: 'eunwoo.bae',
    description: 'expired password',
    isPasswordExpired: true,
  },
];

module.exports = {TEST_ACCOUNTS, TEST_PASSWORD};
