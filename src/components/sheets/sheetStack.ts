import { createContext } from 'react';

/** Adds `sheetId` to the top of the stack of open sheets, and returns the function that removes it. */
export const RegisterSheetContext = createContext<((sheetId: string) => () => void) | null>(null);

export const TopSheetIdContext = createContext<string | undefined>(undefined);
