import { ANYONE } from '../outcomes.ts';

export default {
  getAppleAppSiteAssociation: { expected: ANYONE },
  getAndroidAssetLinks: { expected: ANYONE },
};
