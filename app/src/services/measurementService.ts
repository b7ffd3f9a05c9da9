import { isOwnCase } from '@sagitta/core/cases/isOwnCase.ts';
import type { Case } from '@sagitta/core/cases/schemas.ts';
import { expandFrames, getFrameKey } from '@sagitta/core/imaging/frameList.ts';
import { measurementRoutes } from '@sagitta/core/measurements/routes.ts';
import type { Measurement } from '@sagitta/core/measurements/schemas.ts';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember, usePermission } from '../store/memberContext.ts';
import { formatMeasurementLines } from '../viewer/measuring/measurementTexts.ts';
import { getVisibleData, type QueryState } from './api/getVisibleData.ts';
import { useApiQuery } from './api/hooks.ts';
import { findCachedCase, useCaseQuery } from './caseService.ts';
import { useManifestQuery } from './imagingService.ts';
import {
  applyChange,
  discardChange,
  enqueueChange,
  useOutboxStore,
} from './measurements/outbox.ts';
import { translateOverlayText } from '../localization/translateOverlayText.ts';

export interface MeasurementSummary extends Measurement {
  /** The result, such as `12.4 mm`. Empty for a key image. */
  text: string;
  seriesNumber: number | null;
  seriesDescription: string;
  /** One-based, in the series' present display order. */
  imageNumber: number;
  /** Its save has failed, or its user may not save. */
  isUnsaved: boolean;
}

export interface MeasurementActions {
  saveMeasurement: (measurement: Measurement) => void;
  deleteMeasurement: (measurement: Measurement) => void;
}

const SAVED_ACTIONS: MeasurementActions = {
  saveMeasurement: (measurement) =>
    enqueueChange({ measurement, action: 'save' }),
  deleteMeasurement: (measurement) =>
    enqueueChange({ measurement, action: 'delete' }),
};

const LOCAL_ACTIONS: MeasurementActions = {
  saveMeasurement: (measurement) =>
    enqueueChange({ measurement, action: 'local' }),
  deleteMeasurement: ({ id }) => discardChange(id),
};

/** For a case that isn't loaded, the server decides. */
function useSavePredicate(): (caseDetail: Case | undefined) => boolean {
  const canWrite = usePermission('measurements:write');
  const { role, userId, locationIds } = useMember();
  return useCallback(
    (caseDetail) =>
      canWrite &&
      (!caseDetail || isOwnCase(caseDetail, { role, userId, locationIds })),
    [canWrite, role, userId, locationIds],
  );
}

export function useCanSaveMeasurements(caseId: string): boolean {
  const canSaveOnCase = useSavePredicate();
  return canSaveOnCase(useCaseQuery(caseId, { enabled: false }).data);
}

/** A member who may not save on a case still measures it, for as long as the app stays open. */
export function useMeasurementActions(): MeasurementActions {
  const canSaveOnCase = useSavePredicate();
  return useMemo(() => {
    const getActions = ({ caseId }: Measurement): MeasurementActions =>
      canSaveOnCase(findCachedCase(caseId)) ? SAVED_ACTIONS : LOCAL_ACTIONS;
    return {
      saveMeasurement: (measurement) =>
        getActions(measurement).saveMeasurement(measurement),
      deleteMeasurement: (measurement) =>
        getActions(measurement).deleteMeasurement(measurement),
    };
  }, [canSaveOnCase]);
}

interface MeasurementsQuery<Item> extends QueryState<Item[]> {
  /** Includes the changes that aren't saved yet, even while the saved ones are loading. */
  data: Item[];
  isLoading: boolean;
}

export function useMeasurementsQuery(
  caseId: string,
): MeasurementsQuery<Measurement> {
  const query = useApiQuery(
    measurementRoutes.listMeasurements,
    { params: { id: caseId } },
    {
      enabled: usePermission('measurements:read'),
      meta: { refetchOn: ['measurements:updated', 'case:updated'], caseId },
    },
  );
  const savedItems = getVisibleData(query)?.items;
  const changes = useOutboxStore();
  const data = useMemo(
    () =>
      Object.values(changes)
        .filter(({ measurement }) => measurement.caseId === caseId)
        .reduce(applyChange, savedItems ?? []),
    [savedItems, changes, caseId],
  );
  return {
    data,
    error: query.error,
    isLoading: query.isLoading,
    refetch: query.refetch,
  };
}

export function useMeasurementSummariesQuery(
  caseId: string,
): MeasurementsQuery<MeasurementSummary> {
  // The texts change with the language.
  useTranslation();
  const changes = useOutboxStore();
  const query = useMeasurementsQuery(caseId);
  const manifestQuery = useManifestQuery(caseId, {
    enabled: query.data.length > 0,
    refetchOnMount: false,
  });
  const manifest = manifestQuery.data;
  const framesByKey = useMemo(
    () =>
      new Map(
        manifest?.series.flatMap((series) =>
          expandFrames(series.frames).map((info, index) => [
            getFrameKey(info),
            { series, info, index },
          ]),
        ),
      ),
    [manifest],
  );
  const data = query.data.flatMap((measurement) => {
    const frame = framesByKey.get(getFrameKey(measurement));
    if (!frame) return [];
    const change = changes[measurement.id];
    return {
      ...measurement,
      text: formatMeasurementLines(
        translateOverlayText,
        frame.info,
        measurement,
      ).join('; '),
      seriesNumber: frame.series.seriesNumber,
      seriesDescription: frame.series.description,
      imageNumber: frame.index + 1,
      isUnsaved: change?.action === 'local' || Boolean(change?.error),
    };
  });
  const { error, refetch } = query.error ? query : manifestQuery;
  return {
    data,
    error,
    refetch,
    isLoading: query.isLoading || manifestQuery.isLoading,
  };
}

export function useMeasurementSummaries(caseId: string): MeasurementSummary[] {
  return useMeasurementSummariesQuery(caseId).data;
}
