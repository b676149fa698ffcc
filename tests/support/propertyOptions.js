/** fast-check options that make a property test quick and repeatable. */
export const PROPERTY_OPTIONS = {seed: 20270111, numRuns: 200};
