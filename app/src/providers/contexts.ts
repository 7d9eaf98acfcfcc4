import { createContext } from 'react';
import { LIGHT_THEME } from '@/constants/themes';
import type { Dependencies } from '@/services/createDependencies';
import type { Session } from '@/services/createSession';
import type { OverlayStore } from '@/stores/overlayStore';

export const DependenciesContext = createContext<Dependencies | null>(null);

export const SessionContext = createContext<Session | null>(null);

export const AppThemeContext = createContext(LIGHT_THEME);

export const OverlayStoreContext = createContext<OverlayStore | null>(null);

/** The id of the enclosing sheet or dialog. */
export const OverlayIdContext = createContext<number | null>(null);

export const IsInsideSheetContext = createContext(false);
