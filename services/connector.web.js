import { standInConnector } from "../standin/connector.js";
import { DEMO_ADAPTERS } from "../standin/demoAdapters.js";

/** The web build has only the demo trucks. */
export const createConnector = (clock) => standInConnector(DEMO_ADAPTERS, clock);
