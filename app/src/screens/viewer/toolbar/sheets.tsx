import Columns from 'lucide-react-native/icons/columns-2';
import Grid from 'lucide-react-native/icons/grid-2x2';
import Square from 'lucide-react-native/icons/square';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../components/OptionSheet.tsx';
import { SectionTitle } from '../../../components/Section.tsx';
import { Sheet } from '../../../components/Sheet.tsx';
import { selectVoi } from '../../../viewer/input/commands.ts';
import { formatVoi } from '../../../viewer/overlay/cornerLines.ts';
import { setViewportCount } from '../../../viewer/state/arrangement.ts';
import { listPresets } from '../../../viewer/state/listPresets.ts';
import {
  getActiveViewport,
  getCurrentFrame,
} from '../../../viewer/state/viewerState.ts';
import type { Viewer } from '../../../viewer/Viewer.ts';
import { MeasurementList } from '../MeasurementList.tsx';
import { SeriesSheet } from '../series/SeriesPicker.tsx';
import { ShortcutSheet } from './ShortcutSheet.tsx';

interface SheetProps {
  viewer: Viewer;
  onDismiss: () => void;
}

function PresetSheet({ viewer, onDismiss }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const viewport = getActiveViewport(viewer.store.getState());
  const info = viewport && getCurrentFrame(viewport);
  const defaultVoi = info?.windows[0] ?? info?.voiLuts[0];
  const presets = listPresets(t, info);
  return (
    <OptionSheet
      title={t('viewer.actions.presets')}
      options={presets.map(({ voi, label }, index) => {
        const describedVoi = voi ?? defaultVoi;
        return {
          value: index,
          label,
          caption:
            describedVoi && formatVoi(viewer.translateText, describedVoi),
        };
      })}
      value={presets.findIndex(({ voi }) => voi === viewport?.voi)}
      onSelect={(index) => selectVoi(viewer, presets[index]!.voi)}
      onDismiss={onDismiss}
    />
  );
}

function LayoutSheet({ viewer: { store }, onDismiss }: SheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <OptionSheet
      title={t('viewer.actions.layout')}
      options={
        [
          { value: 1, label: t('viewer.layouts.single'), icon: Square },
          { value: 2, label: t('viewer.layouts.pair'), icon: Columns },
          { value: 4, label: t('viewer.layouts.grid'), icon: Grid },
        ] as const
      }
      value={store.getState().viewportCount}
      onSelect={(viewportCount) => setViewportCount(store, viewportCount)}
      onDismiss={onDismiss}
    />
  );
}

function MeasurementSheet({ viewer, onDismiss }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { caseId, priorCaseIds, stacksByCaseId } = viewer.store.getState();
  return (
    <Sheet title={t('viewer.actions.measurements')} onDismiss={onDismiss}>
      <MeasurementList caseId={caseId} onJump={onDismiss} />
      {priorCaseIds.map((priorCaseId) => {
        const caption = stacksByCaseId[priorCaseId]?.[0]?.caption;
        return (
          caption && (
            <Fragment key={priorCaseId}>
              <SectionTitle
                title={t('viewer.prior.measurements', {
                  date: caption.studyDate,
                })}
              />
              <MeasurementList
                caseId={caseId}
                priorCaseId={priorCaseId}
                onJump={onDismiss}
              />
            </Fragment>
          )
        );
      })}
    </Sheet>
  );
}

export const TOOLBAR_SHEETS = {
  presets: PresetSheet,
  layout: LayoutSheet,
  series: SeriesSheet,
  measurements: MeasurementSheet,
  shortcuts: ShortcutSheet,
};

export type SheetName = keyof typeof TOOLBAR_SHEETS;

export function isSheetName(name: string): name is SheetName {
  return name in TOOLBAR_SHEETS;
}
