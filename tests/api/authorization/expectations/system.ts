import { ANYONE } from '../outcomes.ts';

export default {
  getHealth: { expected: ANYONE },
  getLiveness: { expected: ANYONE },
  getReadiness: { expected: ANYONE },
  getOpenApiDocument: { expected: ANYONE },
};
