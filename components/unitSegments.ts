import { UNITS } from '../utils/quantity';

export const UNIT_SEGMENTS = UNITS.map(unit => ({ value: unit, label: unit }));
