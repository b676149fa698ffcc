const {getChoseong} = require('es-hangul');
const {Router} = require('express');
const {containsText, localize} = require('../localize');
const {createPage} = require('./createPage');

const router = Router();

const matchesQuery = (member, query) =>
  containsText(member.name, query) ||
  containsText(member.deptName, query) ||
  (/^[ㄱ-ㅎ]+$/.test(query) &&
    getChoseong(localize(member.name, 'ko')).includes(query));

/** Counts the members of each department, including those of its descendants. */
const countMembers = ({departments, members}) => {
  const parentIds = new Map(
    departments.map(({id, parentId}) => [id, parentId]),
  );
  const memberCounts = new Map();
  for (const member of members.values()) {
    for (let id = member.deptId; id; id = parentIds.get(id)) {
      memberCounts.set(id, (memberCounts.get(id) ?? 0) + 1);
    }
  }
  return memberCounts;
};

router.get('/departments', ({organization}, response) => {
  const memberCounts = countMembers(organization);
  response.reply({
    items: organization.departments.map(department => ({
      ...department,
      memberCount: memberCounts.get(department.id) ?? 0,
    })),
  });
});

router.get('/members', (request, response) => {
  const {deptId, q: query} = request.query;
  const members = [...request.organization.members.values()].filter(
    member =>
      (!deptId || member.deptId === deptId) &&
      (!query || matchesQuery(member, query)),
  );
  response.reply(createPage(request, members));
});

module.exports = router;
