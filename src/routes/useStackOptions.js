import {useReducedMotion} from '../hooks/useReducedMotion';
import {ANIMATION_DURATION_MS} from '../theme/tokens';

/** Every screen is a card, because an iOS modal presentation would stay above the lock. */
export const useStackOptions = () => ({
  headerShown: false,
  animation: useReducedMotion() ? 'none' : 'simple_push',
  animationDuration: ANIMATION_DURATION_MS,
});
