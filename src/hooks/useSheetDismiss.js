import {createContext, useContext} from 'react';

export const SheetDismissContext = createContext(null);

/**
 * Inside a BottomSheet, returns `dismissSheet(afterClose?)`, which slides it away. iOS
 * presents one modal at a time, so open a picker or another sheet in `afterClose`.
 */
export const useSheetDismiss = () => useContext(SheetDismissContext);
