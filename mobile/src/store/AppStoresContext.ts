import { createContext } from 'react';
import type { AppStores } from './appStores';

export const AppStoresContext = createContext<AppStores | null>(null);
