import { expandFrames, getFrameKey } from '@sagitta/core/imaging/frameList.ts';
import type { Manifest } from '@sagitta/core/imaging/manifest.ts';
import type { MessageFrame } from '@sagitta/core/messages/schemas.ts';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconTile } from '../../components/IconTile.tsx';
import { Column } from '../../components/Layout.tsx';
import { Text } from '../../components/Text.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { useTheme } from '../../constants/theme.ts';
import { radii, spacing } from '../../constants/tokens.ts';
import { translateOverlayText } from '../../localization/translateOverlayText.ts';
import { useManifestQuery } from '../../services/imagingService.ts';
import { showFrame } from '../../store/viewerStore.ts';
import { joinLabels } from '../../utils/caseLabels.ts';
import { formatVoi } from '../../viewer/overlay/cornerLines.ts';
import { formatSeriesName } from '../../viewer/state/study.ts';
import type { ChatProps } from './ChatPanel.tsx';

/** The image number is derived, because a late slice renumbers its series. */
function locateFrame(
  manifest: Manifest,
  frameKey: string,
): { seriesName: string; imageNumber: number } | undefined {
  for (const series of manifest.series) {
    const index = expandFrames(series.frames)
      .map(getFrameKey)
      .indexOf(frameKey);
    if (index >= 0)
      return { seriesName: formatSeriesName(series), imageNumber: index + 1 };
  }
  return undefined;
}

/** Sends the viewer to a frame, in the window that it was attached with. */
export function FrameLink({
  caseId,
  frame,
  onOpenViewer,
}: ChatProps & { frame: MessageFrame }): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const manifest = useManifestQuery(caseId, { refetchOnMount: false }).data;
  const frameKey = getFrameKey(frame);
  const position = useMemo(
    () => manifest && locateFrame(manifest, frameKey),
    [manifest, frameKey],
  );
  return (
    <Touchable
      style={[
        styles.link,
        { backgroundColor: theme.canvas, borderColor: theme.border },
      ]}
      onPress={() => {
        showFrame(caseId, frame, frame.window);
        onOpenViewer?.();
      }}>
      <IconTile icon={ScanEye} size={36} />
      <Column style={styles.texts}>
        <Text variant="label" color="accent">
          {position
            ? t('viewer.measurements.image', { number: position.imageNumber })
            : t('chat.openImage')}
        </Text>
        <Text variant="small" color="secondary" numberOfLines={2}>
          {joinLabels(
            position?.seriesName,
            frame.window && formatVoi(translateOverlayText, frame.window),
          )}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 6,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  texts: { flexShrink: 1 },
});
