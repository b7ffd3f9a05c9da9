import { tenantRoutes } from '@sagitta/core/tenants/routes.ts';
import { expect, openApp, test } from '../../support/browserTest.ts';
import { pickOption } from '../../support/pickOption.ts';
import { getButton, getField } from '../../support/signIn.ts';

test('adds a location, with its time zone found by a city @phone', async ({
  page,
  tenant,
}) => {
  await openApp(page, tenant.admin, 'admin/locations');
  await getButton(page, 'Add location').click();
  await getField(page, 'Location name').fill('Bayou Imaging');
  await pickOption(page, 'Country', 'United States of America', 'usa');
  await pickOption(page, 'Time zone', /^Chicago/, 'houston');
  await getField(page, 'Address').fill('1 Main Street\nHouston');
  await getField(page, 'After-hours phone').fill('713');
  await getField(page, 'MRN prefix').fill('BI-');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter a valid phone number.')).toBeVisible();
  await getField(page, 'After-hours phone').fill('(713) 555-0142');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('button', { name: 'Bayou Imaging' })).toHaveText(
    /1 Main Street, Houston · United States.*Chicago.*BI-.*\+1 713 555 0142/,
  );
});

test("saves the settings without overwriting another admin's change @desktop", async ({
  page,
  tenant,
}) => {
  const { api } = tenant.admin;
  await openApp(page, tenant.admin, 'admin');
  await page.getByRole('button', { name: 'Organisation settings' }).click();
  await getField(page, 'Pending threshold (hours)').fill('6');
  await pickOption(page, 'Currency', 'GBP', 'british');
  await api.callRoute(tenantRoutes.updateTenant, {
    body: { name: 'Meridian Group' },
  });
  await getButton(page, 'Save').click();
  await expect(page.getByText('Changes saved')).toBeVisible();
  await expect(page.getByText('Meridian Group')).toBeVisible();
  expect(await api.callRoute(tenantRoutes.getTenant)).toMatchObject({
    name: 'Meridian Group',
    pendingThresholdHours: 6,
    currency: 'GBP',
  });
});
