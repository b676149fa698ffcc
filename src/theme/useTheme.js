import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {DARK_COLORS, LIGHT_COLORS} from './colors';

const COLORS_BY_SCHEME = {light: LIGHT_COLORS, dark: DARK_COLORS};

export const ColorSchemeContext = createContext('light');

export const useColors = () => COLORS_BY_SCHEME[useContext(ColorSchemeContext)];

/** Returns a hook that gives the styles of `createStyles(colors)` for the current scheme. */
export const createThemedStyles = createStyles => {
  const stylesByScheme = {};
  return function useStyles() {
    const scheme = useContext(ColorSchemeContext);
    stylesByScheme[scheme] ??= StyleSheet.create(
      createStyles(COLORS_BY_SCHEME[scheme]),
    );
    return stylesByScheme[scheme];
  };
};
