import {useCallback, useEffect, useEffectEvent, useRef, useState} from 'react';
import {useReducedMotion} from '../../../hooks/useReducedMotion';
import {SPACING} from '../../../theme/tokens';

/**
 * Refs for a ScrollView, its content and its inputs, and `scrollToFirst(names)` for the
 * topmost of the named inputs. The scroll waits until `areInputsMounted`.
 */
export const useErrorScroll = areInputsMounted => {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const [anchors] = useState(() => new Map());
  const [targetNames, setTargetNames] = useState(null);
  const isMotionReduced = useReducedMotion();

  const scrollToTopmostTarget = useEffectEvent(() => {
    let minimumY = Infinity;
    for (const name of targetNames) {
      anchors.get(name)?.measureLayout(contentRef.current, (x, y) => {
        if (y < minimumY) {
          minimumY = y;
          scrollRef.current?.scrollTo({
            y: Math.max(0, y - SPACING.sm),
            animated: !isMotionReduced,
          });
        }
      });
    }
  });
  useEffect(() => {
    if (targetNames && areInputsMounted) {
      scrollToTopmostTarget();
    }
  }, [targetNames, areInputsMounted]);

  const createAnchorRef = useCallback(
    name => view => {
      anchors.set(name, view);
    },
    [anchors],
  );

  return {
    scrollRef,
    contentRef,
    createAnchorRef,
    scrollToFirst: setTargetNames,
  };
};
