/** Parses "김 Kim, 이 Lee" into `{ko, en}` pairs. */
const parseNames = text =>
  text.split(', ').map(pair => {
    const [ko, ...words] = pair.split(' ');
    return {ko, en: words.join(' ')};
  });

// The lengths are coprime, so every combination occurs.
const FAMILY_NAMES = parseNames(
  '김 Kim, 이 Lee, 박 Park, 최 Choi, 정 Jung, 강 Kang, 조 Cho, 윤 Yoon, 장 Jang, 임 Lim, 한 Han, 오 Oh, 서 Seo, 신 Shin, 권 Kwon, 황 Hwang, 안 Ahn',
);
const GIVEN_NAMES = parseNames(
  '민재 Minjae, 수진 Sujin, 영호 Youngho, 은지 Eunji, 성민 Sungmin, 혜원 Hyewon, 동현 Donghyun, 미경 Mikyung, 준혁 Junhyuk, 보람 Boram, 상우 Sangwoo, 나래 Narae, 정훈 Junghoon, 소희 Sohee, 태호 Taeho, 유리 Yuri, 진수 Jinsu, 아름 Areum, 경민 Kyungmin',
);
const POSITIONS = parseNames(
  '팀장 Team lead, 과장 Manager, 대리 Assistant manager, 주임 Officer, 연구원 Researcher',
);
const SUBJECTS = parseNames(
  '연구지원 Research Support, 산학협력 Industry Relations, 학생지원 Student Services, 대외협력 External Affairs, 교육혁신 Teaching Innovation, 안전관리 Safety, 취업지원 Careers',
);
const CHILD_DEPARTMENT_COUNT = 10;

const selectCyclically = (items, index) => items[index % items.length];

/** The first ten departments are roots, and each department has up to ten children. */
const createDepartment = index => {
  const subject = selectCyclically(SUBJECTS, index);
  const number = index + 1;
  const parentNumber = Math.floor(index / CHILD_DEPARTMENT_COUNT);
  return {
    id: `department-${number}`,
    name: {ko: `${subject.ko}${number}팀`, en: `${subject.en} ${number}`},
    parentId: parentNumber > 0 ? `department-${parentNumber}` : undefined,
  };
};

const createMember = (index, department) => {
  const familyName = selectCyclically(FAMILY_NAMES, index);
  const givenName = selectCyclically(GIVEN_NAMES, index);
  const id = `member-${index + 1}`;
  return {
    id,
    name: {
      ko: `${familyName.ko}${givenName.ko}`,
      en: `${givenName.en} ${familyName.en}`,
    },
    deptId: department.id,
    deptName: department.name,
    position: selectCyclically(POSITIONS, index),
    phone: `010-5551-${String(index % 10000).padStart(4, '0')}`,
    email: `${id}@hanul.example`,
  };
};

const createDirectoryControls = getOrganization => ({
  /**
   * Adds `department-1` ("Research Support 1") and so on after the fixtures, and
   * spreads `member-1` ("Minjae Kim") and so on evenly over them.
   */
  addMembers: ({memberCount, departmentCount = 1}) => {
    const organization = getOrganization();
    const departments = Array.from({length: departmentCount}, (_, index) =>
      createDepartment(index),
    );
    const addedIds = new Set(departments.map(({id}) => id));
    organization.departments = [
      ...organization.departments.filter(({id}) => !addedIds.has(id)),
      ...departments,
    ];
    for (let index = 0; index < memberCount; index += 1) {
      const departmentIndex = Math.floor(
        (index * departmentCount) / memberCount,
      );
      const member = createMember(index, departments[departmentIndex]);
      organization.members.set(member.id, member);
    }
  },

  /** Edits a member as an administrator would. */
  updateMember: (memberId, changes) => {
    Object.assign(getOrganization().members.get(memberId), changes);
  },
});

module.exports = {createDirectoryControls};
