import {useCallback, useRef, useState} from 'react';
import {useReducedMotion} from '../../../hooks/useReducedMotion';
import {SPACING} from '../../../theme/tokens';

/** Refs for a ScrollView, its content and its inputs, and `scrollToFirst(names)` for the topmost of the named inputs. */
export const useErrorScroll = () => {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const [anchors] = useState(() => new Map());
  const isMotionReduced = useReducedMotion();

  const scrollToFirst = names => {
    let minimumY = Infinity;
    for (const name of names) {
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
  };

  const createAnchorRef = useCallback(
    name => view => {
      anchors.set(name, view);
    },
    [anchors],
  );

  return {scrollRef, contentRef, createAnchorRef, scrollToFirst};
};
