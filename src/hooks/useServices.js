import {createContext, useContext} from 'react';

export const ServicesContext = createContext(null);

/** The object that thunks get as their extra argument. */
export const useServices = () => useContext(ServicesContext);

export const usePlatform = () => useServices().platform;
