import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AccessibilityInfo,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import {SPACING, TOUCH_TARGET} from '../../../../theme/tokens';
import {moveApprover, toggleApprover} from './lineRules';
import PickedStepRow from './PickedStepRow';

const MAX_WINDOW_HEIGHT_RATIO = 0.2;

/** The steps of `line`, to reorder and remove. A long line scrolls, so the chart keeps most of the screen. */
const PickedStepList = ({line, onChange}) => {
  const {t} = useTranslation();
  const scrollRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  const contentHeightRef = useRef(0);
  const fullRowCount = Math.floor(
    (useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO) / TOUCH_TARGET,
  );
  // A half-visible row shows that the list scrolls.
  const maxHeight = (fullRowCount + 0.5) * TOUCH_TARGET;

  const revealAddedStep = (width, height) => {
    if (height > contentHeightRef.current) {
      scrollRef.current.scrollToEnd({animated: false});
    }
    contentHeightRef.current = height;
  };

  const moveStep = (index, indexOffset) => {
    onChange(moveApprover(line, index, index + indexOffset));
    // The moved row stays under the finger, so repeated taps move the same member.
    scrollRef.current.scrollTo({
      y: scrollOffsetRef.current + indexOffset * TOUCH_TARGET,
      animated: false,
    });
    AccessibilityInfo.announceForAccessibility(
      t('directory.picker.step', {
        stepNumber: index + indexOffset + 1,
        name: line[index].name,
      }),
    );
  };

  return (
    <ScrollView
      ref={scrollRef}
      alwaysBounceVertical={false}
      scrollEventThrottle={16}
      onScroll={({nativeEvent}) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
      onContentSizeChange={revealAddedStep}
      style={[styles.list, {maxHeight}]}
      contentContainerStyle={styles.content}>
      {line.map((member, index) => (
        <PickedStepRow
          key={member.id}
          member={member}
          stepNumber={index + 1}
          isLast={index === line.length - 1}
          onMove={indexOffset => moveStep(index, indexOffset)}
          onRemove={() => onChange(toggleApprover(line, member))}
        />
      ))}
    </ScrollView>
  );
};

export default PickedStepList;

const styles = StyleSheet.create({
  // The rows scroll up to the bar's border, past its padding.
  list: {marginTop: -SPACING.md, marginRight: -SPACING.md},
  content: {paddingTop: SPACING.xs},
});
