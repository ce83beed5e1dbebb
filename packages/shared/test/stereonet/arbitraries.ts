import fc from "fast-check";
import { NET_TYPES } from "../../src";

export const PROPERTY_OPTIONS = { seed: 2027 };

const azimuthArbitrary = fc.integer({ min: 0, max: 3599 }).map((tenths) => tenths / 10);
const inclinationArbitrary = fc.integer({ min: 0, max: 900 }).map((tenths) => tenths / 10);

export const lineArbitrary = fc.record({ trend: azimuthArbitrary, plunge: inclinationArbitrary });
export const planeArbitrary = fc.record({ dipDir: azimuthArbitrary, dip: inclinationArbitrary });
export const netTypeArbitrary = fc.constantFrom(...NET_TYPES);
