import { createContext, useContext } from 'react';

export const StoresContext = createContext(null);

export const useStores = () => useContext(StoresContext);
