// Feeds the engine's store from the server's data.
import type { Case } from '@sagitta/core/cases/schemas.ts';
import type { Manifest } from '@sagitta/core/imaging/manifest.ts';
import { formatPatientTitle } from '@sagitta/core/patients/names.ts';
import { randomUUID } from 'expo-crypto';
import { useEffect, useLayoutEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { translateOverlayText } from '../../localization/translateOverlayText.ts';
import {
  getVisibleData,
  type QueryState,
} from '../../services/api/getVisibleData.ts';
import {
  frameLoader,
  markSeriesOpened,
  useManifestQuery,
} from '../../services/imagingService.ts';
import { useInsightQuery } from '../../services/insightService.ts';
import { loadVisibleOverlays } from '../../services/loadVisibleOverlays.ts';
import {
  useMeasurementActions,
  useMeasurementsQuery,
} from '../../services/measurementService.ts';
import { getViewerStore, preloadFirstFrame } from '../../store/viewerStore.ts';
import { formatStudyName, joinLabels } from '../../utils/caseLabels.ts';
import { formatCalendarDate } from '../../utils/dateFormats.ts';
import { setStudy } from '../../viewer/state/arrangement.ts';
import { buildStacks } from '../../viewer/state/study.ts';
import type { Viewer } from '../../viewer/Viewer.ts';

export function useViewer(caseId: string): Viewer {
  const measurementActions = useMeasurementActions();
  const store = getViewerStore(caseId);

  useEffect(() => preloadFirstFrame(caseId), [caseId]);
  useEffect(() => loadVisibleOverlays(store), [store]);

  const findings = useInsightQuery(caseId).data?.insight?.findings;
  useEffect(
    () => store.setState({ findings: findings ?? [] }),
    [store, findings],
  );

  return useMemo(
    () => ({
      ...measurementActions,
      store,
      loader: frameLoader,
      translateText: translateOverlayText,
      createId: randomUUID,
      onStackShown: markSeriesOpened,
    }),
    [store, measurementActions],
  );
}

/** Keeps one study's stacks and measurements in the store. It waits while `caseDetail` is undefined. */
export function useStudy(
  { store }: Viewer,
  caseId: string,
  caseDetail: Case | undefined,
): QueryState<Manifest> {
  const { t } = useTranslation();
  const manifestQuery = useManifestQuery(caseId);
  const manifest = getVisibleData(manifestQuery);
  useLayoutEffect(() => {
    if (!manifest || !caseDetail) return;
    const { patient } = caseDetail;
    const { studyDate, studyTime } = manifest;
    const stacks = buildStacks(manifest, {
      patientName: formatPatientTitle(patient),
      patientDetails: joinLabels(
        patient.mrn,
        formatCalendarDate(patient.birthDate),
      ),
      studyName: manifest.studyDescription || formatStudyName(caseDetail),
      studyDate: studyDate
        ? joinLabels(formatCalendarDate(studyDate), studyTime?.slice(0, 5))
        : t('viewer.noStudyDate'),
      acquiredAt: studyDate && `${studyDate}T${studyTime ?? ''}`,
      isPrior: caseId !== store.getState().caseId,
    });
    setStudy(store, caseId, stacks, caseDetail.modality);
  }, [store, caseId, caseDetail, manifest, t]);

  const measurements = useMeasurementsQuery(caseId).data;
  useLayoutEffect(
    () =>
      store.setState((state) => ({
        measurementsByCaseId: {
          ...state.measurementsByCaseId,
          [caseId]: measurements,
        },
      })),
    [store, caseId, measurements],
  );
  return manifestQuery;
}
