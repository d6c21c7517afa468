import { createContext, useContext } from "react";

/** Holds what startApp returns: the device services, the database and the stores. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
