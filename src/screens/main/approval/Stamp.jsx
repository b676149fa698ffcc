import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import * as Animatable from 'react-native-animatable';
import Icon from '../../../components/Icon';
import Typography from '../../../components/Typography';
import {useReducedMotion} from '../../../hooks/useReducedMotion';
import {ANIMATION_DURATION_MS, RADIUS} from '../../../theme/tokens';
import {useColors} from '../../../theme/useTheme';

const STAMPS = {
  drafted: {color: 'secondary', icon: 'create', isCompleted: true},
  approved: {color: 'success', icon: 'checkmark', isCompleted: true},
  rejected: {color: 'danger', icon: 'close', isCompleted: true},
  mine: {color: 'warning'},
  current: {color: 'warning'},
  waiting: {color: 'muted', icon: 'time-outline'},
  skipped: {color: 'muted', icon: 'remove'},
};
const UNKNOWN_STAMP = {color: 'muted', icon: 'ellipsis-horizontal'};
const STAMP_SIZE = 48;
// A Korean word fits in the ring. A longer label becomes an icon.
const MAX_LABEL_LENGTH = 4;
const SCALE_IN = {from: {opacity: 0, scale: 1.6}, to: {opacity: 1, scale: 1}};

/** The seal of one step. It scales in when `kind` changes on screen. */
const Stamp = ({kind}) => {
  const {t} = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [initialKind] = useState(kind);
  const {color, icon, isCompleted} = STAMPS[kind] ?? UNKNOWN_STAMP;
  const borderColor = useColors()[color];
  const label = t(`approval.steps.${kind}`, {defaultValue: ''});
  const isNew = isCompleted && kind !== initialKind && !isMotionReduced;

  const mark =
    label && label.length <= MAX_LABEL_LENGTH ? (
      <Typography
        variant={isCompleted ? 'label' : 'captionStrong'}
        color={color}
        allowFontScaling={false}>
        {label}
      </Typography>
    ) : (
      <Icon name={icon} size={isCompleted ? 22 : 18} color={color} />
    );

  return (
    <Animatable.View
      key={kind}
      animation={isNew ? SCALE_IN : undefined}
      duration={ANIMATION_DURATION_MS}
      useNativeDriver>
      <View
        style={[
          styles.ring,
          isCompleted ? styles.completed : styles.dashed,
          {borderColor},
        ]}>
        {isCompleted ? (
          <View style={[styles.ring, styles.innerRing, {borderColor}]}>
            {mark}
          </View>
        ) : (
          mark
        )}
      </View>
    </Animatable.View>
  );
};

export default Stamp;

const styles = StyleSheet.create({
  ring: {
    width: STAMP_SIZE,
    height: STAMP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  completed: {borderWidth: 2, transform: [{rotate: '-10deg'}]},
  innerRing: {width: STAMP_SIZE - 8, height: STAMP_SIZE - 8, borderWidth: 1},
  dashed: {borderWidth: 1, borderStyle: 'dashed'},
});
