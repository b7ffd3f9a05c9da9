// Expected HTTP statuses by caller, written from the product's access rules and
// not from core's permission table. 200 stands for any 2xx.
//
//   otherRadiologist, otherStaff  members of the tenant's other location
//   foreignAdmin                  another tenant's admin, in their own tenant
//   nonMember                     the same person, naming this tenant
//   locked, deactivated           an allowed member, after that change
//   link, otherLink               a share link's token, to the input's case or to another
//   apiKey                        an API key of the first location

const REFUSED_WITHOUT_MEMBERSHIP = {
  anonymous: 401,
  link: 401,
  otherLink: 401,
  apiKey: 401,
  locked: 423,
  deactivated: 403,
  nonMember: 403,
};

/** A route that names no record, so every member gets their own view. */
export const ANY_MEMBER = {
  ...REFUSED_WITHOUT_MEMBERSHIP,
  admin: 200,
  radiologist: 200,
  staff: 200,
  otherRadiologist: 200,
  otherStaff: 200,
  foreignAdmin: 200,
};

export const ANY_SESSION = { ...ANY_MEMBER, deactivated: 200, nonMember: 200 };

export const ANYONE = {
  ...ANY_SESSION,
  anonymous: 200,
  link: 200,
  otherLink: 200,
  apiKey: 200,
  locked: 200,
};

/** A route that names a record of the first location. */
export const LOCATION_MEMBERS = {
  ...ANY_MEMBER,
  otherRadiologist: 404,
  otherStaff: 404,
  foreignAdmin: 404,
};

export const NOT_RADIOLOGISTS = { radiologist: 403, otherRadiologist: 403 };
export const NOT_STAFF = { staff: 403, otherStaff: 403 };
export const ONLY_ADMINS = { ...NOT_RADIOLOGISTS, ...NOT_STAFF };
/** The test tenant's admins don't have `canSignReports`. */
export const ONLY_SIGNERS = { ...NOT_STAFF, admin: 403, foreignAdmin: 403 };
