import type { TestMemberName } from '../fixtures/tenants.ts';

export const DEMO_ACCOUNTS: Record<
  TestMemberName,
  { email: string; description: string }
> = {
  admin: { email: 'admin@sagitta.test', description: 'Admin' },
  radiologist: {
    email: 'radiologist@sagitta.test',
    description: 'Radiologist, both centres',
  },
  staff: {
    email: 'staff@sagitta.test',
    description: 'Staff, Northgate Imaging',
  },
  otherRadiologist: {
    email: 'radiologist2@sagitta.test',
    description: 'Radiologist, Vistula Diagnostics',
  },
  otherStaff: {
    email: 'staff2@sagitta.test',
    description: 'Staff, Vistula Diagnostics',
  },
};
