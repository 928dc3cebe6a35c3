import { useNavigation } from '@react-navigation/native';
import { createContext, useContext } from 'react';

/** What the areas declare for whoever is using the app: `{ screens, tiles, sections, links, corrects }`. */
export const DeclaredContext = createContext(null);

export const useDeclared = () => useContext(DeclaredContext);

/** Whether a screen is one of the bottom tabs, which have the band and no back button. */
export const TabContext = createContext(false);

/** Gives a function that returns to the role's home from any screen. */
export const useGoHome = () => {
  const navigation = useNavigation();
  return () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
};
