import { reportRoutes } from '@sagitta/core/reports/routes.ts';
import { implementTenantRoute } from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import { getDraft, openDraft, saveDraft } from './drafts.ts';
import { deleteMacro, listMacros, saveMacro } from './macros.ts';
import { signAddendum } from './signAddendum.ts';
import { openSignedReport } from './signedReports.ts';
import { signReport } from './signReport.ts';
import {
  createTemplate,
  deleteTemplate,
  getTemplate,
  listTemplates,
  updateTemplate,
} from './templates/templates.ts';

export const reportModule: DomainModule = {
  routes: [
    implementTenantRoute(
      reportRoutes.getSignedReport,
      async (context, { params }) => ({
        report: await openSignedReport(context, params.id),
      }),
    ),
    implementTenantRoute(reportRoutes.openDraft, (context, { params }) =>
      openDraft(context, params.id),
    ),
    implementTenantRoute(reportRoutes.getDraft, (context, { params }) =>
      getDraft(context, params.id),
    ),
    implementTenantRoute(reportRoutes.saveDraft, (context, { params, body }) =>
      saveDraft(context, params.id, body),
    ),
    implementTenantRoute(
      reportRoutes.signReport,
      (context, { session, params, body }) =>
        signReport(context, session, params.id, body),
    ),
    implementTenantRoute(
      reportRoutes.signAddendum,
      async (context, { session, params, body }) => ({
        report: await signAddendum(context, session, params.id, body),
      }),
    ),
    implementTenantRoute(reportRoutes.listTemplates, listTemplates),
    implementTenantRoute(reportRoutes.getTemplate, (context, { params }) =>
      getTemplate(context, params.id),
    ),
    implementTenantRoute(reportRoutes.createTemplate, (context, { body }) =>
      createTemplate(context, body),
    ),
    implementTenantRoute(
      reportRoutes.updateTemplate,
      (context, { params, body }) =>
        updateTemplate(context, { ...body, id: params.id }),
    ),
    implementTenantRoute(reportRoutes.deleteTemplate, (context, { params }) =>
      deleteTemplate(context, params.id),
    ),
    implementTenantRoute(reportRoutes.listMacros, listMacros),
    implementTenantRoute(reportRoutes.saveMacro, (context, { params, body }) =>
      saveMacro(context, { ...body, id: params.id }),
    ),
    implementTenantRoute(reportRoutes.deleteMacro, (context, { params }) =>
      deleteMacro(context, params.id),
    ),
  ],
};
