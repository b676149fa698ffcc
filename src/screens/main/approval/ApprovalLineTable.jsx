import {useCallback, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {RADIUS, SPACING} from '../../../theme/tokens';
import {createThemedStyles} from '../../../theme/useTheme';
import {joinParts} from '../../../utils/text';
import StampCell from './StampCell';

const MAX_FITTING_CELL_COUNT = 4;
// A partly visible cell shows that the table scrolls.
const SCROLLING_CELL_COUNT = 3.6;
// The screen margin, and the padding and borders of the card and the table.
const HORIZONTAL_INSET = 4 * SPACING.lg + 4;

const listCells = (t, {drafter, status, createdAt, line}, memberId) => [
  {
    member: drafter,
    roleLabel: t('approval.drafter'),
    kind: status === 'draft' ? 'waiting' : 'drafted',
    actedAt: status === 'draft' ? null : createdAt,
  },
  ...line.map(step => {
    const isParallel = line.some(
      other => other !== step && other.order === step.order,
    );
    return {
      member: step.approver,
      roleLabel:
        step.roleLabel ??
        joinParts(isParallel && t('approval.parallel'), step.approver.position),
      kind:
        step.state === 'current' && step.approverId === memberId
          ? 'mine'
          : step.state,
      actedAt: step.actedAt,
    };
  }),
];

/** The approval line as the stamp table of the paper form. It keeps the current step in view. */
const ApprovalLineTable = ({document, memberId, onOpenMember}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const scrollRef = useRef(null);
  const cells = listCells(t, document, memberId);
  const isScrollable = cells.length > MAX_FITTING_CELL_COUNT;
  const cellWidth =
    (useWindowDimensions().width - HORIZONTAL_INSET) /
    (isScrollable ? SCROLLING_CELL_COUNT : cells.length);
  const currentIndex = cells.findIndex(({kind}) =>
    ['mine', 'current', 'rejected'].includes(kind),
  );
  const scrollOffset = isScrollable
    ? Math.max(0, (currentIndex - 2) * cellWidth)
    : 0;

  const scrollToCurrentStep = useCallback(() => {
    scrollRef.current?.scrollTo({x: scrollOffset, animated: false});
  }, [scrollOffset]);
  useEffect(scrollToCurrentStep, [scrollToCurrentStep]);

  return (
    <View style={styles.table}>
      <ScrollView
        ref={scrollRef}
        horizontal
        scrollEnabled={isScrollable}
        onContentSizeChange={scrollToCurrentStep}>
        {cells.map((cell, index) => (
          <StampCell
            key={index}
            cell={cell}
            width={cellWidth}
            isFirst={index === 0}
            onOpenMember={onOpenMember}
          />
        ))}
      </ScrollView>
    </View>
  );
};

export default ApprovalLineTable;

const useStyles = createThemedStyles(colors => ({
  table: {
    overflow: 'hidden',
    borderRadius: RADIUS.card - 2,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
