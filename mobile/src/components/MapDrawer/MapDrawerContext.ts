import { createContext } from 'react';

export interface MapDrawerContextValue {
  /** True in the phone's drawer, whose scroll views must cooperate with its drag gesture. */
  isInBottomSheet: boolean;
  /** The height that the tab bar or the home indicator covers at the end of the content. */
  bottomInset: number;
}

export const MapDrawerContext = createContext<MapDrawerContextValue>({
  isInBottomSheet: false,
  bottomInset: 0,
});
