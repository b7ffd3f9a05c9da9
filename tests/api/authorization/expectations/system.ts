import { ANYONE } from '../outcomes.ts';

export default {
  getHealth: { expected: ANYONE },
  getOpenApiDocument: { expected: ANYONE },
};
