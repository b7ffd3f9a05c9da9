import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import { uploadRoutes } from '@sagitta/core/uploads/routes.ts';

export function getCase({ api }, id) {
  return api.callRoute(caseRoutes.getCase, { params: { id } });
}

export function getCaseFiles({ api }, id) {
  return api.callRoute(uploadRoutes.getCaseFiles, { params: { id } });
}

export function clickButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

/**
 * Lets `allowedCount` files through and resets the connection for the rest, until
 * the count is raised. `sentNames` are the files that were let through.
 */
export async function limitUploads(page, allowedCount) {
  const link = { allowedCount, sentNames: [] };
  await page.route('**/cases/*/files', (route) => {
    const request = route.request();
    if (request.method() !== 'POST') return route.continue();
    if (link.sentNames.length >= link.allowedCount)
      return route.abort('connectionreset');
    link.sentNames.push(decodeURIComponent(request.headers()['x-file-name']));
    return route.continue();
  });
  await page.route('**/health', (route) =>
    link.sentNames.length >= link.allowedCount &&
    !route.request().isNavigationRequest()
      ? route.abort('connectionreset')
      : route.continue(),
  );
  return link;
}
