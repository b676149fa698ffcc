import {
  canActOn,
  canWithdraw,
  findCommentProblem,
  listStepsAfterApproval,
} from './approvalRules';

const createDocument = (...steps) => ({
  status: 'in_progress',
  drafterId: 'drafter',
  line: steps.map(([order, approverId, state]) => ({order, approverId, state})),
});

describe('canActOn', () => {
  it.each([
    ['first', false],
    ['second', true],
    ['parallel', true],
    ['last', false],
    ['drafter', false],
  ])('for %s is %s', (memberId, expected) => {
    const document = createDocument(
      [1, 'first', 'approved'],
      [2, 'second', 'current'],
      [2, 'parallel', 'current'],
      [3, 'last', 'waiting'],
    );

    expect(canActOn(document, memberId)).toBe(expected);
  });

  it('is false once the document is withdrawn, whatever its steps say', () => {
    expect(
      canActOn(
        {...createDocument([1, 'first', 'current']), status: 'withdrawn'},
        'first',
      ),
    ).toBe(false);
  });
});

describe('canWithdraw', () => {
  it.each([
    ['drafter', 'current', true],
    ['drafter', 'approved', false],
    ['first', 'current', false],
  ])('for %s with a parallel step %s is %s', (memberId, state, expected) => {
    expect(
      canWithdraw(
        createDocument([1, 'first', 'current'], [1, 'parallel', state]),
        memberId,
      ),
    ).toBe(expected);
  });
});

describe('listStepsAfterApproval', () => {
  it.each([
    [
      'the parallel step that is still open',
      [
        [1, 'other', 'current'],
        [2, 'last', 'waiting'],
      ],
      ['other'],
    ],
    [
      'all steps of the next order',
      [
        [2, 'left', 'waiting'],
        [2, 'right', 'waiting'],
        [3, 'last', 'waiting'],
      ],
      ['left', 'right'],
    ],
    ['nothing after the last step', [], []],
  ])('gives %s', (description, otherSteps, expectedIds) => {
    const steps = listStepsAfterApproval(
      createDocument([1, 'me', 'current'], ...otherSteps),
      'me',
    );

    expect(steps.map(step => step.approverId)).toEqual(expectedIds);
  });
});

describe('findCommentProblem', () => {
  it.each([
    ['spaces', ' \n\u3000', 'required'],
    ['a Hangul filler', '\u3164', 'required'],
    ['a zero-width space', '\u200b', 'required'],
    ['500 emoji', '👍'.repeat(500), null],
    ['500 decomposed syllables', '한'.normalize('NFD').repeat(500), null],
    ['501 letters', 'a'.repeat(501), 'tooLong'],
  ])('judges a required comment of %s', (description, comment, problem) => {
    expect(findCommentProblem(comment, {isRequired: true})).toBe(problem);
  });
});
